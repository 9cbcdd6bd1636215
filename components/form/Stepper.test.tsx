import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {Stepper} from 'components/form/Stepper';

it('repeats while a button is held and stops when it is released', async () => {
  const handleStep = jest.fn();
  await render(<Stepper label="Limit" valueText="35" onStep={handleStep} />);
  const button = screen.getByRole('button', {name: 'Increase Limit, 35'});

  await fireEvent(button, 'longPress');
  await act(() => jest.advanceTimersByTimeAsync(300));
  await fireEvent(button, 'pressOut');
  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(handleStep.mock.calls).toEqual([[1], [1], [1]]);
});
