import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { runOrTell, tell } from '@/components/overlay';
import { RadioChips } from '@/components/RadioChips';
import { Screen, ScrollBody } from '@/components/Screen';
import { Button, SwitchRow, Text } from '@/components/themed';
import { ACCENTS } from '@/constants/theme';
import { appName, appVersion } from '@/device/system/appInfo';
import { copyText } from '@/device/sharing/clipboard';
import { useErrorLog } from '@/hooks/useErrorLog';
import { useStoreValue } from '@/hooks/useStore';
import { themeChosen } from '@/store/preferences';
import { counted } from '@/utils/words';

import { BackupCard } from './BackupCard';
import { PinCard } from './PinCard';
import { SetAsideCard } from './SetAsideCard';
import { SettingsCard } from './SettingsCard';

const THEMES = ['light', 'dark', 'system', ...ACCENTS] as const;

function ThemeCard(): ReactNode {
  const dispatch = useDispatch();
  const current = useStoreValue((state) => state.preferences.theme);
  return (
    <SettingsCard title="Theme" help="The four colours follow the system’s light or dark.">
      <RadioChips
        label="Theme"
        options={THEMES}
        nameOf={capitalize}
        selected={current}
        onChange={(theme) => dispatch(themeChosen(theme))}
      />
    </SettingsCard>
  );
}

function ErrorLogCard(): ReactNode {
  const { isOn, entries, setOn } = useErrorLog();
  async function copy(): Promise<void> {
    await copyText(
      [`${appName} ${appVersion}`, ...entries.map(({ at, message }) => `${at} ${message}`)].join(
        '\n\n',
      ),
    );
    await tell('Copied', 'The error log is on the clipboard.');
  }
  return (
    <SettingsCard
      title="Errors"
      help="Keeps a log of errors on this device for you to copy. Nothing is ever sent."
    >
      <SwitchRow
        label="Crash reports"
        isOn={isOn}
        paddingHorizontal={0}
        onChange={(next) => runOrTell('Could not change the setting', () => setOn(next))}
      />
      {isOn && (
        <Button
          label={`Copy log (${counted(entries.length, 'error')})`}
          icon="copy"
          disabled={!entries.length}
          onPress={() => runOrTell('Could not copy the log', copy)}
        />
      )}
    </SettingsCard>
  );
}

export function SettingsView(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <ThemeCard />
        <BackupCard />
        <SetAsideCard />
        <PinCard />
        <ErrorLogCard />
        <SettingsCard
          title="About"
          help="No account and no server. The app sends nothing by itself."
        >
          <Text>{`${appName} ${appVersion}`}</Text>
        </SettingsCard>
      </ScrollBody>
    </Screen>
  );
}
