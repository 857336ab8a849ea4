import { act } from "@testing-library/react-native";

import { FakeCallPeer } from "@/dev/fakes/callPeer";
import type { FakeSocketServer } from "@/dev/fakes/sockets";

export async function receiveVoiceCall(sockets: FakeSocketServer) {
  const peer = new FakeCallPeer(sockets);
  await act(async () => peer.placeCall("conversation", "voice"));
}
