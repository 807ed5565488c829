export const vitals = {
  name: { heartRate: 'Heart rate', skinTemp: 'Skin temperature', spo2: 'SpO2', position: 'Position' },
  position: {
    back: 'On back',
    left: 'Left side',
    right: 'Right side',
    prone: 'On tummy',
    upright: 'Upright',
  },
};
