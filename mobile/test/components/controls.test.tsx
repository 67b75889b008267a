import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { phoneStartInputSchema } from '@wantaem/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, QuantityStepper } from '../../src/components';
import { CodeField } from '../../src/components/account/CodeField';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('Button', () => {
  it.each([
    [{}, 1],
    [{ isLoading: true }, 0],
    [{ isDisabled: true }, 0],
  ])('with %j calls onPress %d times', async (props, expectedCallCount) => {
    const onPress = jest.fn();
    await render(<Button label="Pay" trailingText="800 VUV" onPress={onPress} {...props} />);
    await pressButton('Pay, 800 VUV');
    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('QuantityStepper', () => {
  function Stepper({ initialValue }) {
    const [value, setValue] = useState(initialValue);
    return <QuantityStepper label="Rice" value={value} max={2} onChange={setValue} />;
  }

  it('disables each button at its limit', async () => {
    await render(<Stepper initialValue={1} />);
    expect(screen.getByRole('button', { name: 'Decrease Rice' })).toBeDisabled();
    await pressButton('Increase Rice');
    expect(screen.getByRole('button', { name: 'Increase Rice' })).toBeDisabled();
  });

  it('decreases a value above max directly to max', async () => {
    await render(<Stepper initialValue={9} />);
    await pressButton('Decrease Rice');
    expect(screen.getByText('2')).toBeOnTheScreen();
  });
});

describe('FormTextField', () => {
  it('keeps invalid text beside its error, and submits the parsed value once corrected', async () => {
    const onSubmit = jest.fn();
    function Form() {
      const { control, handleSubmit } = useForm({ resolver: zodResolver(phoneStartInputSchema) });
      return (
        <>
          <FormTextField control={control} name="phone" label="Phone" />
          <Button label="Submit" onPress={handleSubmit((input) => onSubmit(input))} />
        </>
      );
    }
    await render(<Form />);

    await fireEvent.changeText(screen.getByLabelText('Phone'), '12');
    await pressButton('Submit');
    expect(screen.getByRole('alert')).toHaveTextContent(/Check the number/);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('12');

    await fireEvent.changeText(screen.getByLabelText('Phone'), '555 0100');
    await pressButton('Submit');
    expect(onSubmit.mock.calls).toEqual([[{ phone: '+6785550100' }]]);
  });
});

describe('CodeField', () => {
  it.each([
    ['', '123', '123', 0],
    ['', '123 456', '123456', 1],
    ['', '１２３４５６', '123456', 1],
    ['12', '12654321', '654321', 1],
    ['111111', '1111119', '9', 0],
  ])('with value %j turns %j into %j', async (value, text, expectedCode, completionCount) => {
    const handlers = { onChange: jest.fn(), onComplete: jest.fn() };
    await render(<CodeField value={value} {...handlers} />);
    await fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
    expect(handlers.onChange).toHaveBeenCalledWith(expectedCode);
    expect(handlers.onComplete).toHaveBeenCalledTimes(completionCount);
  });
});
