import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

const app = '../../apps/mobile';

/** The app's own native settings under another id, so that a development build installs beside a release. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const released = JSON.stringify(getConfig(`${projectRoot}/${app}`).exp);
  const {
    name,
    version,
    icon,
    userInterfaceStyle,
    ios,
    android,
    web,
    locales,
    plugins,
    experiments,
  }: ExpoConfig = JSON.parse(released.replaceAll('./assets/', `${app}/assets/`));
  return {
    name: `${name} Dev`,
    slug: 'keystand-dev',
    scheme: 'keystand-dev',
    version,
    icon,
    userInterfaceStyle,
    ios: { ...ios, bundleIdentifier: 'app.keystand.dev' },
    android: { ...android, package: 'app.keystand.dev' },
    web,
    locales,
    plugins,
    experiments: { reactCompiler: experiments?.reactCompiler },
  };
}
