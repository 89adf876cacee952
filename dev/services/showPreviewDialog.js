import './previewDialog.css';

export function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/**
 * Stands in for a system dialog. Resolves the label of the pressed button,
 * or an empty string when the dialog is dismissed.
 */
export function showPreviewDialog({ title, children, buttonLabels }) {
  const dialog = createElement('dialog', {
    className: 'system-dialog',
    ariaLabel: title,
  });
  const buttons = buttonLabels.map(label =>
    createElement('button', {
      textContent: label,
      onclick: () => dialog.close(label),
    }),
  );
  dialog.append(
    createElement('h2', { textContent: title }),
    ...children,
    ...buttons,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
