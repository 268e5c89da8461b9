import { enableCategoryTabs } from './categoryTabs';
import { enhanceConfirmation } from './confirmation';
import { enhanceOrderForm } from './orderForm';
import { deferOffscreenPhotos, enablePhotoDialog } from './photos';
import { renderRecentOrders } from './rememberedOrders';

const form = document.querySelector<HTMLFormElement>('#order-form');
const confirmation = document.getElementById('confirmation');
if (form) enhanceOrderForm(form);
if (confirmation) enhanceConfirmation(confirmation);
renderRecentOrders();
enablePhotoDialog();

// Reveals the controls that need this script. The calls that follow measure the resulting layout.
document.documentElement.toggleAttribute('data-js', true);
enableCategoryTabs();
if (form) deferOffscreenPhotos();
