import type { Contract } from '@crosspaws/domain/core/contract';
import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { backendAddresses } from '../backend-addresses';
import { runInAct } from './run-in-act';
import { startTcpProxy } from './tcp-proxy';

const ONLINE_STATE: NetInfoState = {
  type: NetInfoStateType.other,
  isConnected: true,
  isInternetReachable: true,
  details: { isConnectionExpensive: false },
};

const OFFLINE_STATE: NetInfoState = {
  type: NetInfoStateType.none,
  isConnected: false,
  isInternetReachable: false,
  details: null,
};

/** One phone's connection: what NetInfo reports, and its sockets to the emulators. */
export async function startTestNetwork() {
  const auth = await startTcpProxy(backendAddresses.ports.auth);
  const firestore = await startTcpProxy(backendAddresses.ports.firestore);
  const functions = await startTcpProxy(backendAddresses.ports.functions);
  const listeners = new Set<(state: NetInfoState) => void>();
  let state = ONLINE_STATE;

  jest.mocked(NetInfo.fetch).mockImplementation(() => Promise.resolve(state));
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  });

  return {
    ports: {
      ...backendAddresses.ports,
      auth: auth.port,
      firestore: firestore.port,
      functions: functions.port,
    },
    isOnline: () => state === ONLINE_STATE,
    setOnline: (isOnline: boolean) =>
      runInAct(() => {
        state = isOnline ? ONLINE_STATE : OFFLINE_STATE;
        for (const proxy of [auth, firestore, functions]) proxy.setConnected(isOnline);
        for (const listener of listeners) listener(state);
      }),
    loseNextReply: ({ name }: Contract) => functions.loseNextReply(`/${name} HTTP/1.1`),
    removeListeners: () => listeners.clear(),
  };
}
