// The preview's form of app://prompt/<id> is the path /prompt/<id>.
import { expectToast, readClipboard } from './app';
import { selectPromptMenuItem } from './editor';

function getPreviewPath(appLink) {
  return appLink.replace('app://', '/');
}

/** Starts in the editor. */
export async function copyPromptLink(page) {
  await selectPromptMenuItem(page, 'Copy link');
  await expectToast(page, 'Link copied');
  return readClipboard(page);
}

export function launchWithLink(page, appLink) {
  return page.goto(getPreviewPath(appLink));
}

export function openLinkInRunningApp(page, appLink) {
  return page.evaluate(path => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, getPreviewPath(appLink));
}

/** The document that a phone would pass to its widget. */
export function readWidgetSnapshot(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('preview.widgetSnapshot')),
  );
}
