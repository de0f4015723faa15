import type { BrowserAdapter } from '@anara/frontend/src/shared/adapters';
import { deviceLog, linkEvents } from './previewDevice';

export const browser: BrowserAdapter = {
  async openUrl(url) {
    deviceLog.openedUrls.push(url);
    window.open(url, '_blank', 'noopener');
  },

  /**
   * A page cannot observe a frame's redirect to `anara://`. The session completes when the frame
   * posts the return URL as a message, or when Playwright reports the redirect as a link.
   */
  openAuthSession(url, returnUrl) {
    deviceLog.openedUrls.push(url);

    const closeButton = document.createElement('button');
    closeButton.textContent = 'Close browser';
    closeButton.style.cssText = 'height: 48px; font: 16px sans-serif';
    const frame = Object.assign(document.createElement('iframe'), { src: url, title: 'Browser' });
    // The sandbox stops Chromium from handing the redirect to an external program.
    frame.sandbox.add('allow-forms', 'allow-scripts', 'allow-same-origin');
    frame.style.cssText = 'flex: 1; border: 0; background: white';
    const dialog = document.createElement('dialog');
    dialog.style.cssText =
      'display: flex; flex-direction: column; width: 100%; height: 100%; padding: 0; border: 0';
    dialog.append(closeButton, frame);
    document.body.append(dialog);
    dialog.showModal();

    function completeOnReturnUrl(link: unknown) {
      if (typeof link === 'string' && link.startsWith(returnUrl)) dialog.close('completed');
    }
    const handleMessage = (event: MessageEvent) => completeOnReturnUrl(event.data);

    return new Promise((resolve) => {
      const unsubscribe = linkEvents.subscribe(completeOnReturnUrl);
      window.addEventListener('message', handleMessage);
      closeButton.onclick = () => dialog.close();
      dialog.onclose = () => {
        unsubscribe();
        window.removeEventListener('message', handleMessage);
        dialog.remove();
        resolve(dialog.returnValue === 'completed' ? 'completed' : 'cancelled');
      };
    });
  },
};
