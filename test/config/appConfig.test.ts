import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: object };
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
    };
  };
};

/** Runs the config plugins in memory, without writing the native projects. */
function introspectConfig(variables: Record<string, string> = {}): IntrospectedConfig {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    PRIVACY_URL: '',
    TERMS_URL: '',
    ...variables,
  };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_DIRECTORY, env, encoding: 'utf8', stdio: 'pipe' },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;

describe('app', () => {
  it('targets only iOS and Android', () => {
    expect(config.platforms).toEqual(['ios', 'android']);
  });

  it('names only images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/images\/[^"]+/g);

    const missingPaths = imagePaths?.filter(
      (imagePath) => !existsSync(path.join(PROJECT_DIRECTORY, imagePath)),
    );

    expect(missingPaths).toEqual([]);
  });
});

describe('links', () => {
  it.each(['privacyUrl', 'termsUrl'])('has no default %s', (key) => {
    expect(config.extra).not.toHaveProperty(key);
  });

  it('reads the addresses from the environment', () => {
    const privacyUrl = 'https://example.com/privacy';
    const termsUrl = 'https://example.com/terms';

    const { extra } = introspectConfig({ PRIVACY_URL: privacyUrl, TERMS_URL: termsUrl });

    expect(extra).toMatchObject({ privacyUrl, termsUrl });
  });

  it('rejects an address that is not https', () => {
    expect(() => introspectConfig({ TERMS_URL: 'example.com/terms' })).toThrow(
      'TERMS_URL must be an https URL',
    );
  });
});

describe('iOS', () => {
  it('describes only the microphone and speech recognition permissions', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it('has no entitlements, push included', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no background modes', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('enforces App Transport Security', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('includes AsyncStorage in device backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const permissions = (manifest['uses-permission'] ?? []).map((element) => element.$);

  it('requests only the permissions that the app uses', () => {
    const requestedNames = permissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name']);

    expect(requestedNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.gms.permission.AD_ID',
  ])('removes %s from the merged manifest', (name) => {
    expect(permissions).toContainEqual({ 'android:name': name, 'tools:node': 'remove' });
  });

  it('declares no background service', () => {
    expect(manifest.application?.[0]).not.toHaveProperty('service');
  });

  it('raises the AsyncStorage database limit to 100 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
  });
});
