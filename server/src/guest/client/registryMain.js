import { enhanceCopyButtons } from './copyButtons.js';
import { postForm } from './fetchPage.js';
import { enhanceFilters } from './filters.js';
import { startLiveUpdates } from './liveUpdates.js';
import { createMessages } from './messages.js';
import { createRegistryPage } from './registryPage.js';
import { enhanceSheets } from './sheets.js';
import { askOnShopReturn } from './shopReturn.js';

function enhanceCountingForm(registryPage, messages) {
  document.getElementById('counting-form').addEventListener('submit', async (event) => {
    event.preventDefault();
    const page = await postForm(event.target);
    messages.showSnackbar(
      page?.getElementById('counting-status')?.textContent ?? messages.describeFailure(page),
    );
    registryPage.refresh();
  });
}

const { path, counting } = document.getElementById('registry').dataset;
const messages = createMessages();
const registryPage = createRegistryPage(messages);

startLiveUpdates(`${path}/events`, registryPage);
enhanceFilters(registryPage);
enhanceCountingForm(registryPage, messages);

// Before Safari 15.4 there is no <dialog>, and the sheets open as pages.
if (window.HTMLDialogElement) {
  askOnShopReturn(enhanceSheets(registryPage, messages));
  enhanceCopyButtons();
}

if (counting === 'true') navigator.sendBeacon(`${path}/views`);
