import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const INVITE_LINK_PREFIX = 'consorta://enter-invite-code?code=';

export function createInviteLink(code: string): string {
  return `${INVITE_LINK_PREFIX}${code}`;
}

/** The code of the link that opened the app. The navigator drops links during Onboarding. */
export function useLinkedInviteCode(): string | undefined {
  const [code, setCode] = useState<string>();

  useEffect(() => {
    function readLink(url: string | null) {
      if (url?.startsWith(INVITE_LINK_PREFIX)) {
        setCode(url.slice(INVITE_LINK_PREFIX.length));
      }
    }
    void Linking.getInitialURL().then(readLink);
    const subscription = Linking.addEventListener('url', ({ url }) => readLink(url));
    return () => subscription.remove();
  }, []);

  return code;
}
