import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationDialog, type Confirmation } from '../components/dialogs/ConfirmationDialog';
import { DialogFrame } from '../components/dialogs/DialogFrame';
import { MenuDialog, type Menu } from '../components/dialogs/MenuDialog';

interface Dialogs {
  showMenu(menu: Menu): void;
  showConfirmation(confirmation: Confirmation): void;
}

const DialogContext = createContext<Dialogs | null>(null);

/** All dialogs share one Modal, because iOS cannot present one while another is being dismissed. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<Menu | Confirmation | null>(null);
  const dialogs = useMemo(() => {
    function showDialog(nextDialog: Menu | Confirmation): void {
      Keyboard.dismiss();
      setDialog(nextDialog);
    }
    return { showMenu: showDialog, showConfirmation: showDialog };
  }, []);
  // An action may already have opened the next dialog.
  const closeDialog = (): void => setDialog(current => (current === dialog ? null : current));

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && (
        <DialogFrame title={dialog.title} onClose={closeDialog}>
          {'actions' in dialog ? (
            <MenuDialog menu={dialog} onClose={closeDialog} />
          ) : (
            <ConfirmationDialog key={dialog.title} confirmation={dialog} onClose={closeDialog} />
          )}
        </DialogFrame>
      )}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) {
    throw new Error('useDialogs requires a DialogProvider ancestor');
  }
  return dialogs;
}
