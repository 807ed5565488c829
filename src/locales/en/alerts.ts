export const alerts = {
  channel: 'Alerts and sensor notices',
  high: '{{metric}} is above your limit',
  low: '{{metric}} is below your limit',
  prone: 'Lying on the tummy',
  forBaby: '{{name}}: {{title}}',
  readingNow: '{{reading}} now',
  reached: 'Reached {{reading}}',
  limit: 'limit {{limit}}',
  firedAt: 'alert at {{time}}',
  missed: {
    high: '{{metric}} was above your limit',
    low: '{{metric}} was below your limit',
    prone: 'Was lying on the tummy',
    when: '{{times}}, while the sensor was out of reach',
  },
  acknowledge: 'Acknowledge',
  seeChart: 'See chart',
  more: '{{number}} more',
  all: 'Alerts and notices',
  notice: {
    cannotSave: {
      title: 'Readings are not being saved',
      detail: 'Alerts may not come. Free up storage on this phone.',
    },
    bluetoothOff: { title: 'Bluetooth is off', detail: 'No readings or alerts until you switch it on.' },
    bluetoothDenied: {
      title: 'Bluetooth is not allowed',
      detail: 'No readings or alerts until you allow it.',
    },
    disconnected: {
      title: 'Body sensor disconnected',
      detail: 'No readings or alerts since {{time}}.',
    },
    slipped: {
      title: 'Check the body sensor',
      detail: 'It may have slipped: no heart rate or no SpO2 for 5 minutes.',
    },
    wrongClock: {
      title: 'A sensor’s clock is wrong',
      detail: 'Pipit uses this phone’s time instead. Switch the sensor off and on.',
    },
  },
  stopped: 'No readings since {{time}}. Check the sensor, and open Pipit to reconnect.',
  test: { title: 'Test alert', body: 'This is how a Pipit alert looks and sounds.' },
};
