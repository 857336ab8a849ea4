import type { CallEndReason, CallMode, SessionDescription } from "@/types/api";
import { randomUUID } from "node:crypto";

import type { FakeSocketServer } from "./sockets";

/** Simulates the other side of a call on the fake socket server. It enforces no server rule. */
export class FakeCallPeer {
  callId = "";
  private credentialCount = 0;

  constructor(private readonly sockets: FakeSocketServer) {
    sockets.setHandler("call.invite", ({ callId }) => {
      this.callId = callId;
    });
    sockets.setHandler("call.accept", () => {
      this.acceptCall();
      this.sendDescription("offer");
    });
    sockets.setHandler("call.signal", ({ description }) => {
      if (description?.type === "offer") this.sendDescription("answer");
    });
  }

  placeCall(conversationId: string, mode: CallMode): void {
    this.callId = randomUUID();
    this.sockets.pushFrame({
      type: "call.invite",
      callId: this.callId,
      conversationId,
      mode,
      callerName: "Daniel Reyes",
    });
  }

  /** Each frame has a new credential. */
  acceptCall(): void {
    this.credentialCount += 1;
    const iceServer = {
      urls: ["turn:turn.kinlog.example"],
      username: this.callId,
      credential: `credential-${this.credentialCount}`,
    };
    this.sockets.pushFrame({
      type: "call.accept",
      callId: this.callId,
      iceConfiguration: {
        iceServers: [iceServer],
        iceTransportPolicy: "relay",
      },
    });
  }

  endCall(endReason: CallEndReason): void {
    this.sockets.pushFrame({
      type: "call.end",
      callId: this.callId,
      endReason,
    });
  }

  private sendDescription(type: SessionDescription["type"]): void {
    this.sockets.pushFrame({
      type: "call.signal",
      callId: this.callId,
      description: { type, sdp: type },
    });
  }
}
