import { useRef, type ReactNode } from 'react';
import type { DatePickerProps } from '../../../app/ports/views';
import { SystemDialog } from '../system/SystemDialog';

export function DatePicker(props: DatePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  if (!props.isVisible) {
    return null;
  }

  function handleAction(action: string): void {
    if (action === props.confirmLabel && inputRef.current) {
      props.onConfirm(inputRef.current.value);
    } else {
      props.onCancel();
    }
  }

  return (
    <SystemDialog
      title={props.title}
      actions={[props.cancelLabel, props.confirmLabel]}
      onAction={handleAction}
    >
      <input
        ref={inputRef}
        type="date"
        required
        aria-label={props.title}
        defaultValue={props.initialDate}
        max={props.maximumDate}
      />
    </SystemDialog>
  );
}
