import { requireElement } from './dom';

/** A section is current once its top is within this distance of the tabs. */
const ACTIVATION_DISTANCE_PX = 40;

export function enableCategoryTabs(): void {
  const tabList = document.getElementById('category-tabs');
  if (!tabList) return;
  const tabs = [...tabList.querySelectorAll('a')];

  const markCurrentTab = (): void => {
    const activationTop = tabList.getBoundingClientRect().bottom + ACTIVATION_DISTANCE_PX;
    const reachedTabs = tabs.filter((tab) => requireElement(tab.hash).getBoundingClientRect().top <= activationTop);
    const currentTab = reachedTabs.pop();
    if (!currentTab || currentTab.getAttribute('aria-current') === 'true') return;
    for (const tab of tabs) tab.setAttribute('aria-current', String(tab === currentTab));
    tabList.scrollLeft = currentTab.offsetLeft - (tabList.clientWidth - currentTab.clientWidth) / 2;
  };

  for (const tab of tabs) {
    // Following the link would add a history entry, and Back would then no longer leave the page.
    tab.addEventListener('click', (event) => {
      event.preventDefault();
      requireElement(tab.hash).scrollIntoView();
    });
  }
  window.addEventListener('scroll', markCurrentTab, { passive: true });
  markCurrentTab();
}
