import {Button, TextField, UiProvider} from '@erp/ui';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {
  DecimalField,
  DecimalStepper,
  languagePreference,
  LanguageProvider,
} from '../src/shared';

const wrapper = ({children}) => (
  <UiProvider labels={{decrease: 'Less', increase: 'More'} as never}>
    <LanguageProvider>{children}</LanguageProvider>
  </UiProvider>
);
const press = name => fireEvent.press(screen.getByRole('button', {name}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a button', () => {
  test('does one thing for a double tap, and acts again later', () => {
    const save = jest.fn();
    render(<Button label="Save" onPress={save} />, {wrapper});
    press('Save');
    press('Save');
    expect(save).toHaveBeenCalledTimes(1);
    act(() => jest.advanceTimersByTime(500));
    press('Save');
    expect(save).toHaveBeenCalledTimes(2);
  });

  test('acts again at once if something was typed in between', () => {
    const save = jest.fn();
    render(
      <>
        <TextField label="Name" />
        <Button label="Save" onPress={save} />
      </>,
      {wrapper},
    );
    press('Save');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Deniz');
    press('Save');
    expect(save).toHaveBeenCalledTimes(2);
  });

  test('calls its latest handler, although it looks the same', () => {
    const [earlier, latest] = [jest.fn(), jest.fn()];
    render(<Button label="Save" onPress={earlier} />, {wrapper});
    screen.rerender(<Button label="Save" onPress={latest} />);
    press('Save');
    expect(latest).toHaveBeenCalledTimes(1);
    expect(earlier).not.toHaveBeenCalled();
  });

  test('is busy for as long as its work lasts', async () => {
    let finish;
    const save = jest.fn(() => new Promise(resolve => (finish = resolve)));
    render(<Button label="Save" onPress={save} />, {wrapper});
    press('Save');
    act(() => jest.advanceTimersByTime(5000));
    press('Save');
    expect(save).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button')).toBeBusy();
    await act(async () => finish());
    expect(screen.getByRole('button')).not.toBeBusy();
  });
});

describe('a number field', () => {
  let held;
  function Held({Field, start = '', ...props}) {
    const [value, setValue] = useState(start);
    held = value;
    return (
      <Field label="Amount" value={value} onChange={setValue} {...props} />
    );
  }
  const input = () => screen.getByLabelText('Amount');

  test.each([
    ['tr', '2,', '2'],
    ['tr', '12.5', '12.5'],
    ['en', '12,5', '12.5'],
    ['en', '1.234,56', '1234.56'],
    ['tr', '1.234', '1234'],
    ['en', '1.234', '1.234'],
    ['en', '1 2', '1 2'],
    ['en', '', ''],
  ])('in %s keeps %j on screen and holds %j', (language, typed, value) => {
    languagePreference.set(language as never);
    render(<Held Field={DecimalField} start="7" />, {wrapper});
    fireEvent.changeText(input(), typed);
    expect(input()).toHaveDisplayValue(typed);
    expect(held).toBe(value);
  });

  test('says how it read a form that only the language settles', () => {
    languagePreference.set('tr');
    render(<Held Field={DecimalField} />, {wrapper});
    fireEvent.changeText(input(), '1.234');
    expect(screen.getByText('1234 olarak okundu')).toBeOnTheScreen();
  });

  test('steps exactly, and stops at its limits', () => {
    languagePreference.set('tr');
    render(<Held Field={DecimalStepper} max="2" />, {wrapper});
    fireEvent.changeText(input(), '1,1');
    press('Less: Amount');
    expect(input()).toHaveDisplayValue('0,1');
    press('More: Amount');
    press('More: Amount');
    expect(held).toBe('2');
    expect(screen.getByRole('button', {name: 'More: Amount'})).toBeDisabled();
  });
});
