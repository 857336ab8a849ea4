import type {
  Socket,
  SocketAdapter,
  SocketListeners,
} from "@/services/device/sockets/types";
import type { ClientFrame, ServerFrame } from "@/types/api";

type FrameOfType<Type> = Extract<ClientFrame, { type: Type }>;

function runLater(callback: () => void): void {
  void Promise.resolve().then(callback);
}

/** A socket server without a network. It accepts any token; each feature's fake adds its handlers. */
export class FakeSocketServer implements SocketAdapter {
  readonly receivedFrames: ClientFrame[] = [];
  /** While it is false, connection attempts fail. */
  isReachable = true;
  private readonly connections = new Set<SocketListeners>();
  private readonly handlers = new Map<string, (frame: ClientFrame) => void>();

  constructor() {
    this.setHandler("auth", () => this.pushFrame({ type: "auth.ok" }));
    this.setHandler("ping", () =>
      this.pushFrame({ type: "pong", lastSequenceNumbers: {} }),
    );
  }

  setHandler<Type extends ClientFrame["type"]>(
    type: Type,
    handler: (frame: FrameOfType<Type>) => void,
  ): void {
    this.handlers.set(type, (frame) => handler(frame as FrameOfType<Type>));
  }

  listReceivedFrames<Type extends ClientFrame["type"]>(
    type: Type,
  ): FrameOfType<Type>[] {
    return this.receivedFrames.filter(
      (frame): frame is FrameOfType<Type> => frame.type === type,
    );
  }

  pushFrame(frame: ServerFrame): void {
    for (const connection of this.connections) {
      runLater(() => {
        if (this.connections.has(connection))
          connection.onText(JSON.stringify(frame));
      });
    }
  }

  dropConnections(): void {
    for (const connection of [...this.connections])
      this.dropConnection(connection);
  }

  /** Stops the frames of the open sockets without closing them, as a network change does. */
  stallConnections(): void {
    this.connections.clear();
  }

  openSocket(_url: string, listeners: SocketListeners): Socket {
    this.connections.add(listeners);
    runLater(() => {
      if (!this.isReachable) this.dropConnection(listeners);
      if (this.connections.has(listeners)) listeners.onOpen();
    });
    return {
      sendText: (text) => {
        if (!this.connections.has(listeners)) return;
        const frame: ClientFrame = JSON.parse(text);
        this.receivedFrames.push(frame);
        this.handlers.get(frame.type)?.(frame);
      },
      close: () => this.connections.delete(listeners),
    };
  }

  private dropConnection(connection: SocketListeners): void {
    if (this.connections.delete(connection)) connection.onClose();
  }
}

export function createFakeSocketAdapter(): FakeSocketServer {
  return new FakeSocketServer();
}
