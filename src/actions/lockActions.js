function addSystemDialogs({ stores }, count) {
  stores.lock.setState(state => ({
    systemDialogCount: state.systemDialogCount + count,
  }));
}

/**
 * Returns the result of `openDialog`. A system dialog moves the app to the
 * background, so the app lock is suspended until `openDialog` settles.
 */
export async function runWithSystemDialog(runtime, openDialog) {
  addSystemDialogs(runtime, 1);
  try {
    return await openDialog();
  } finally {
    addSystemDialogs(runtime, -1);
  }
}
