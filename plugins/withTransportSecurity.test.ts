import { execSync } from 'node:child_process';

/** The native files that `expo prebuild` would write, with every config plugin applied. */
function introspectNativeFiles(appVariant: string) {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output.toString())._internal.modResults;
  return { infoPlist: ios.infoPlist, application: android.manifest.manifest.application[0].$ };
}

describe('a release build', () => {
  const { infoPlist, application } = introspectNativeFiles('');

  it('has no App Transport Security exception on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('forbids cleartext traffic on Android', () => {
    expect(application['android:usesCleartextTraffic']).toBe('false');
  });

  it('has no network security configuration that would override that', () => {
    expect(application['android:networkSecurityConfig']).toBeUndefined();
  });
});

describe('the development variant', () => {
  it('allows cleartext only on the local network on iOS', () => {
    expect(introspectNativeFiles('development').infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
