import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PageView } from '@/components/reports/PageView';

const PROCESS_ENDED = Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone';

test('a page gets a new web view when the system ends its process, but not for ever', () => {
  render(<PageView html="<p>Mira</p>" title="Summary" />);
  const replaced = Array.from({ length: 5 }, () => {
    const view = screen.getByLabelText('Summary');
    fireEvent(view, PROCESS_ENDED);
    return screen.getByLabelText('Summary') !== view;
  });
  expect(replaced).toEqual([true, true, true, false, false]);
});
