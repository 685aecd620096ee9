import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

type ModalProps = {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
};

/** The published mock always renders its content and never calls `onDismiss`. */
export function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}
