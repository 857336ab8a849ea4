// React Native and browsers have the same WebSocket API.
export { nativeSocketAdapter as browserSocketAdapter } from "@/services/device/sockets/native";
