// Follows RCTModalHostViewComponentView.mm: on iOS a Modal's dismissal takes a moment and is
// reported if the Modal is still mounted, and one presented during that moment never shows.
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

const DISMISSAL_MS = 16;
let dismissing = 0;

export default function Modal({ visible = true, onShow, onDismiss, children }) {
  const [refused, setRefused] = useState(false);
  const present = useEffectEvent(() => {
    setRefused(dismissing > 0);
    if (dismissing === 0) onShow?.();
  });
  const dismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) return;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the system's answer to presenting
    present();
    if (Platform.OS !== 'ios') return;
    return () => {
      dismissing++;
      setTimeout(() => {
        dismissing--;
        dismissed();
      }, DISMISSAL_MS);
    };
  }, [visible]);
  return visible && !refused ? <View>{children}</View> : null;
}
