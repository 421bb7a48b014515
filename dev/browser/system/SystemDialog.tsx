import type { ReactNode, SubmitEvent } from 'react';

interface SystemDialogProps {
  title: string;
  /** The first action dismisses the dialog: it skips validation, and Escape selects it. */
  actions: [string, ...string[]];
  onAction(action: string): void;
  children?: ReactNode;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function SystemDialog({ title, actions, onAction, children }: SystemDialogProps): ReactNode {
  const [dismissAction] = actions;

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    onAction(event.nativeEvent.submitter?.textContent ?? dismissAction);
  }

  return (
    <dialog
      ref={openModal}
      className="system-dialog"
      aria-label={title}
      onCancel={() => onAction(dismissAction)}
    >
      <form onSubmit={handleSubmit}>
        <h2>{title}</h2>
        {children}
        <div className="system-dialog-actions">
          <button type="button" onClick={() => onAction(dismissAction)}>
            {dismissAction}
          </button>
          {actions.slice(1).map(action => (
            <button key={action} type="submit">
              {action}
            </button>
          ))}
        </div>
      </form>
    </dialog>
  );
}
