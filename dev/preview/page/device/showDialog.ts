/** Opens the `<dialog>` with `dialogId` as a modal, and resolves with it once it has closed. */
export async function showDialog(dialogId: string): Promise<HTMLDialogElement> {
  const dialog = document.getElementById(dialogId) as HTMLDialogElement;
  dialog.returnValue = '';
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve, { once: true }));
  return dialog;
}
