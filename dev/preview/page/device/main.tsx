import { App } from '@pairfold/mobile/src/App';
import { createAppServices } from '@pairfold/mobile/src/services/createAppServices';

import { createBridgeClient } from '../../bridge/bridgeClient';
import { BRIDGE_PATH } from '../../bridge/bridgeProtocol';
import { Panel } from '../panel/Panel';
import { renderInto } from '../renderInto';
import { AccountChooser } from './AccountChooser';
import { createPreviewDependencies } from './previewDependencies';
import { showDialog } from './showDialog';

const socket = new WebSocket(BRIDGE_PATH);
socket.addEventListener('close', () => void showDialog('disconnected-notice'));
await new Promise((resolve) => socket.addEventListener('open', resolve));

const bridge = createBridgeClient(socket);
const dependencies = createPreviewDependencies(bridge);
const services = createAppServices(dependencies);

renderInto(document, 'root', <App services={services} />);
renderInto(document, 'account-chooser', <AccountChooser />);
// The panel operates the app's fakes, so it runs in this frame and draws in the outer page.
renderInto(
  parent.document,
  'panel',
  <Panel server={bridge.server} device={dependencies} stores={services.stores} />,
);
