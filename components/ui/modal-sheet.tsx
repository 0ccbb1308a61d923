import { Modal } from 'react-native';

import { ToneContext } from '@/contexts/theme-context';

import { Sheet, type SheetProps } from './sheet';
import { ToastHost } from './toast-host';

/**
 * A sheet that is open while it is mounted. It has its own toast host, because a `Modal` covers
 * the root one. Mount one at a time: iOS cannot present two sibling modals.
 */
export function ModalSheet(props: SheetProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <ToneContext value={undefined}>
        <Sheet {...props} />
        <ToastHost />
      </ToneContext>
    </Modal>
  );
}
