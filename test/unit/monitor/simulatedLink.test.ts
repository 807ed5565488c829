import { createSimulatedLink } from '../../sim/link';
import { describeLinkContract } from '../../support/linkContract';

describeLinkContract('The simulated link', (sensors) => {
  const link = createSimulatedLink(sensors);
  return { link, setBluetooth: (on) => link.setRadio(on ? 'ready' : 'off') };
});
