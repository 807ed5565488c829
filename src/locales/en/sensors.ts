export const sensors = {
  title: 'Sensors',
  kind: { body: 'Body sensor', bottle: 'Bottle sensor' },
  service: {
    title: 'Pipit is listening to your sensors',
    detail: 'Readings and alerts go on in the background.',
  },
  connection: {
    connected: 'Connected',
    connecting: 'Connecting…',
    disconnected: 'Disconnected',
    idle: 'Not in use',
  },
  pairing: {
    header: 'Pair a sensor',
    title: 'Pair {{name}}’s sensors',
    plainTitle: 'Pair the sensors',
    lead: 'Switch each sensor on and hold it close to this phone.',
    found: 'Found nearby',
    looking: 'Still looking…',
    none: 'No sensor found yet',
    noneDetail: 'Check that it is charged, switched on and not connected to another phone.',
    signal: { strong: 'Strong signal', good: 'Good signal', weak: 'Weak signal' },
    pair: 'Pair',
    pairNamed: 'Pair {{name}}',
    paired: 'Paired',
    pairedWith: 'Paired with {{name}}',
    toToday: 'Go to Today',
    later: 'Pair later in Settings',
    replace: {
      title: 'Replace {{sensor}}?',
      message: '{{name}} uses one sensor of each kind. Past readings are kept.',
      confirm: 'Replace',
    },
    move: {
      title: 'Move this sensor to {{name}}?',
      message: '{{other}} will get no more readings or alerts from it.',
      confirm: 'Move',
    },
    taken: '{{sensor}} is paired on another member’s phone. Ask them to unpair it in Settings first.',
  },
  radio: {
    denied: {
      title: 'Allow Bluetooth for Pipit',
      message:
        'The sensors send their readings over Bluetooth. In Settings, allow Bluetooth or Nearby devices (Location on older Android phones).',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Switch it on, and Pipit will look for sensors straight away.',
    },
    locationOff: {
      title: 'Switch on Location',
      message:
        'This version of Android finds Bluetooth devices only while Location is on. Pipit never reads where you are.',
    },
    unavailable: {
      title: 'Bluetooth needs the phone app',
      message:
        'Pair the sensors in Pipit on an iPhone or Android phone with Bluetooth. Their readings then show here too.',
    },
  },
  settings: {
    empty: 'The body sensor gives live readings and alerts, and the bottle records feeds.',
    pair: 'Pair a sensor',
    battery: 'Battery',
    batteryLevel: 'battery {{level}}',
    firmware: 'Firmware',
    firmwareVersion: 'firmware {{version}}',
    serialNumber: 'Serial number',
    dropped: 'Unreadable messages',
    name: 'Sensor name',
    nameMissing: 'Give the sensor a name.',
    nameTooLong: 'Use at most {{limit}} characters.',
    saveName: 'Save name',
    renamed: 'Sensor renamed',
    notYours: '{{name}} paired this sensor, so only they can rename or unpair it.',
    unpair: 'Unpair',
    unpairTitle: 'Unpair {{sensor}}?',
    unpairMessage: {
      body: 'Live readings and alerts for {{name}} will stop for everyone. Past readings are kept.',
      bottle: 'Bottle feeds for {{name}} will no longer be recorded. Past feeds are kept.',
    },
    unpaired: 'Sensor unpaired',
  },
};
