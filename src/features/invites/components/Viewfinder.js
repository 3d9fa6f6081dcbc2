import { useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAdapters } from '../../../adapters/context';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { OpenSettingsButton } from '../../../components/ui/OpenSettingsButton';
import { useColors } from '../../../theme/useColors';
import { useCameraPermission } from '../useCameraPermission';

const CORNER_MARKS =
  'M2 24V12Q2 2 12 2h12M76 2h12q10 0 10 10v12M98 76v12q0 10-10 10H76M24 98H12Q2 98 2 88V76';

const CORNER_MARK_RATIO = 0.72;
// Leaves the code field in view on the smallest phone.
const WINDOW_HEIGHT_RATIO = 0.33;

function CameraDeniedBanner({ isBlocked, onRequestPermission }) {
  return (
    <Banner
      icon="videocam-off-outline"
      title="The camera is off"
      message="Type the invite’s code below, or allow the camera to scan it."
    >
      {isBlocked ? (
        <OpenSettingsButton />
      ) : (
        <Button label="Allow camera" size="small" tone="surface" onPress={onRequestPermission} />
      )}
    </Banner>
  );
}

export function Viewfinder({ isBusy, onScan }) {
  const { ScannerView } = useAdapters().qrScanner;
  const { status, requestPermission } = useCameraPermission();
  const colors = useColors();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Banner
        icon="videocam-off-outline"
        title="The camera didn’t start"
        message="Type the invite’s code below."
      />
    );
  }

  if (status && status !== 'granted') {
    return (
      <CameraDeniedBanner
        isBlocked={status === 'blocked'}
        onRequestPermission={requestPermission}
      />
    );
  }

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-hero bg-hero"
      style={{ height }}
    >
      {status === 'granted' && <ScannerView onScan={onScan} onError={() => setHasFailed(true)} />}
      <View accessible role="img" aria-label="Camera. Point it at the invite’s QR code.">
        <Svg
          width={height * CORNER_MARK_RATIO}
          height={height * CORNER_MARK_RATIO}
          viewBox="0 0 100 100"
        >
          <Path
            d={CORNER_MARKS}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {isBusy && (
        <View className="absolute">
          <ActivityIndicator size="large" color={colors.accent} />
        </View>
      )}
    </View>
  );
}
