import { Modal } from 'react-native';

import { ToneContext } from '@/contexts/theme-context';
import { TouchShield } from '@/contexts/touch-shield-context';

import { Sheet, type SheetProps } from './sheet';
import { ToastHost } from './toast-host';

interface ModalSheetProps extends SheetProps {
  /** Focus an input here. Android shows no keyboard for `autoFocus` inside a `Modal`. */
  onShow?: () => void;
}

/**
 * A sheet that is open while it is mounted. It has its own toast host, because a `Modal` covers
 * the root one. Mount one at a time: iOS cannot present two sibling modals.
 */
export function ModalSheet({ onShow, ...props }: ModalSheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={onShow}
      onRequestClose={props.onClose}
    >
      <ToneContext value={undefined}>
        <Sheet {...props} />
        <ToastHost />
        <TouchShield />
      </ToneContext>
    </Modal>
  );
}
