import { createFakeFileSystem } from '../../test/fakes/createFakeFileSystem';
import { createElement, showPreviewDialog } from './showPreviewDialog';

function downloadJson({ fileName, text }) {
  const blob = new Blob([text], { type: 'application/json' });
  const href = URL.createObjectURL(blob);
  createElement('a', { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

function showPrintableHtml({ fileName, html }) {
  const frame = createElement('iframe', {
    title: fileName,
    sandbox: 'allow-same-origin allow-modals',
    srcdoc: html,
  });
  const printButton = createElement('button', {
    textContent: 'Print',
    onclick: () => frame.contentWindow.print(),
  });
  return showPreviewDialog({
    title: fileName,
    children: [frame, printButton],
    buttonLabels: ['Close'],
  });
}

async function pickFile() {
  const input = createElement('input', { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const [file] = input.files;
  return file
    ? { sizeBytes: file.size, readText: () => file.text(), async release() {} }
    : null;
}

/** Shared files are also recorded, so browser tests can call `getSharedFiles`. */
export function createPreviewFileSystem() {
  const { shareJson, sharePdf, removeExportedFiles, getSharedFiles } =
    createFakeFileSystem();
  return {
    async shareJson(file) {
      await shareJson(file);
      downloadJson(file);
    },
    async sharePdf(file) {
      await sharePdf(file);
      await showPrintableHtml(file);
    },
    pickFile,
    removeExportedFiles,
    getSharedFiles,
  };
}
