import { Image } from 'expo-image';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { usePhotoSource } from '@/components/usePhotoSource';
import { space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';

interface Props {
  path: string | undefined;
  /** What a screen reader says. Without it the photo is decoration. */
  label?: string;
  /** Too small for words. */
  thumbnail?: boolean;
  ofHiddenListing?: boolean;
  onBroken?: (path: string) => void;
}

/** Fills its parent with a photo, or says why there is none. */
export function ListingPhoto({ path, label = '', thumbnail, ofHiddenListing, onBroken }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('listing');
  // A path and not a flag, because a recycled card keeps its state.
  const [brokenPath, setBrokenPath] = useState<string>();
  const source = usePhotoSource(path, ofHiddenListing);

  if (path && path !== brokenPath) {
    return (
      <Image
        source={source}
        recyclingKey={path}
        accessibilityLabel={label}
        accessible={Boolean(label)}
        draggable={false}
        onError={() => (onBroken ?? setBrokenPath)(path)}
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.notice]}>
      <Icon icon={path ? ImageOff : CameraOff} color="label" size={24} />
      {!thumbnail && (
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {t(path ? 'brokenPhoto' : 'noPhoto')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.skeleton },
  notice: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
}));
