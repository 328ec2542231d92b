import { Linking } from 'react-native';
import { SERVER_URL } from '../config';

const SCHEME = 'haler://';
const prefixes = [SCHEME, SERVER_URL];

let navigate: ((url: string) => void) | null = null;
/** A link that came while nobody was signed in waits here for the navigator. */
let waiting: Promise<string | null> | string | null = Linking.getInitialURL();

function receive(url: string) {
  if (!prefixes.some(prefix => url.startsWith(prefix))) return;
  if (navigate) navigate(url);
  else waiting = url;
}

Linking.addEventListener('url', ({ url }) => receive(url));

/** Opens a path such as `/taxes`, now or after sign-in. */
export const openWhenReady = (path: string) => receive(SCHEME + path.slice(1));

export const incomingLinks = {
  prefixes,
  async getInitialURL() {
    const url = waiting;
    waiting = null;
    return url;
  },
  subscribe(listener: (url: string) => void) {
    navigate = listener;
    return () => {
      navigate = null;
    };
  },
};
