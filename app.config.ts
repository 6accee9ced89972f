import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the publisher's links to `app.json`. A variable that is unset or empty adds no link. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    extra: {
      ...config.extra,
      privacyUrl: validateUrl('PRIVACY_URL', process.env.PRIVACY_URL),
      termsUrl: validateUrl('TERMS_URL', process.env.TERMS_URL),
    },
  };
}

function validateUrl(variableName: string, url: string | undefined): string | undefined {
  if (!url) return undefined;
  if (!url.startsWith('https://') || !URL.canParse(url)) {
    throw new Error(`${variableName} must be an https URL, received "${url}"`);
  }
  return url;
}
