import { fireEvent, screen } from '@testing-library/react-native';

import {
  Badge,
  Button,
  ScoreRing,
  SegmentedControl,
  Slider,
  StarsInput,
  Stepper,
  SwitchRow,
  TextField,
} from '@/components/ui';

import { renderScreen } from '../support';

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  renderScreen(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('marks only the current segment as selected', () => {
  const options = [
    { value: 'incoming', label: 'Incoming' },
    { value: 'outgoing', label: 'Outgoing' },
  ];
  renderScreen(<SegmentedControl role="tab" label="Invites" options={options} value="outgoing" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Outgoing');
});

it('turns a switch off when it is on', () => {
  const onChange = jest.fn();
  renderScreen(<SwitchRow title="Notifications" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Notifications', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('reports the pressed star', () => {
  const onChange = jest.fn();
  renderScreen(<StarsInput label="Rating" value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  expect(onChange).toHaveBeenCalledWith(4);
});

it('disables a stepper’s increase button at the maximum', () => {
  renderScreen(<Stepper label="Spots" value={8} min={2} max={8} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase: Spots' })).toBeDisabled();
});

it.each([
  ['increment', 16],
  ['decrement', 14],
])('moves a slider by one on the screen reader’s %s action', (actionName, expected) => {
  const onChange = jest.fn();
  renderScreen(<Slider label="Distance" value={15} valueText="15 km" min={1} max={50} onChange={onChange} />);

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('shows a field’s error as an alert', () => {
  renderScreen(<TextField label="Name" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Too short/);
});

it('names a score ring with its scale', () => {
  renderScreen(<ScoreRing score={95} />);

  expect(screen.getByLabelText('Score 95 out of 100')).toBeOnTheScreen();
});

it('caps a badge at 99+', () => {
  renderScreen(<Badge count={100} />);

  expect(screen.getByText('99+', { includeHiddenElements: true })).toBeOnTheScreen();
});
