import { openPremiumScreen } from '@/components/premium/premiumReasons';
import { RowGroup, SwitchRow } from '@/components/ui/RowGroup';
import { SPEECH_DISCLOSURE, STUDIO_VOICE_DISCLOSURE } from '@/data/legal';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/base';
import { selectIsPremium, selectIsStudioVoiceActive } from '@/store/selectors/premium';
import { settingsChanged } from '@/store/slices/device';

export function VoiceSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const isPremium = useAppSelector(selectIsPremium);
  const isStudioVoiceActive = useAppSelector(selectIsStudioVoiceActive);
  return (
    <RowGroup title="Voice and sound">
      <SwitchRow
        icon="mic"
        title="Speech recognition"
        description={SPEECH_DISCLOSURE}
        isOn={settings.speechOn}
        onChange={(speechOn) => dispatch(settingsChanged({ speechOn }))}
      />
      <SwitchRow
        icon="radio"
        title="Hands-free"
        description="In Speak mode, the microphone opens after each word and Otto moves on by himself."
        isOn={settings.handsFree}
        onChange={(handsFree) => dispatch(settingsChanged({ handsFree }))}
      />
      <SwitchRow
        icon="headphones"
        title="Studio voice"
        description={STUDIO_VOICE_DISCLOSURE}
        isOn={isStudioVoiceActive}
        onChange={(studioVoice) =>
          isPremium ? dispatch(settingsChanged({ studioVoice })) : openPremiumScreen()
        }
      />
      <SwitchRow
        icon="music"
        title="Sound effects"
        description="Chimes and vibration."
        isOn={settings.soundEffects}
        onChange={(soundEffects) => dispatch(settingsChanged({ soundEffects }))}
      />
    </RowGroup>
  );
}
