import {FakeNotifier} from 'dev/fakes/fakeNotifier';
import {LocalNotification} from 'domain/notifications/localNotification';

const LIST_STYLE = 'position:fixed;top:8px;left:8px;right:8px;z-index:1;display:grid;gap:8px;max-width:420px;margin:auto';
const BANNER_STYLE = 'display:flex;border-radius:16px;background:#2B2F36;box-shadow:0 4px 16px #0006';
const BUTTON_STYLE = 'padding:12px 16px;border:0;background:none;color:#FFF;font:14px/1.35 system-ui;text-align:left;cursor:pointer';

const createElement = (tagName: string, style: string, ...children: (Node | string)[]): HTMLElement => {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
};

/** Draws the notification centre as banners at the top of the page. */
export class BrowserNotifier extends FakeNotifier {
  private readonly list = document.body.appendChild(
    Object.assign(createElement('section', LIST_STYLE), {ariaLabel: 'System notifications'}),
  );

  override async showNotification(notification: LocalNotification): Promise<void> {
    await super.showNotification(notification);
    this.renderList();
  }

  override async cancelNotification(id: string): Promise<void> {
    await super.cancelNotification(id);
    this.renderList();
  }

  private renderList(): void {
    this.list.replaceChildren(...[...this.presentedNotifications.values()].map(notification => this.createBanner(notification)));
  }

  private createBanner({id, title, body}: LocalNotification): HTMLElement {
    const openButton = createElement('button', `${BUTTON_STYLE};flex:1`, createElement('strong', 'display:block', title), body);
    openButton.onclick = () => this.tapNotification(id);
    const dismissButton = createElement('button', BUTTON_STYLE, '✕');
    dismissButton.ariaLabel = 'Dismiss notification';
    dismissButton.onclick = () => this.cancelNotification(id);
    return createElement('article', BANNER_STYLE, openButton, dismissButton);
  }
}
