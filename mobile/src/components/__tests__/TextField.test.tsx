import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useRef, useState } from 'react';
import '../../i18n';
import { Sheet } from '../Sheet';
import { SheetHost } from '../SheetHost';
import { TextField } from '../TextField';

jest.useFakeTimers();

it('commits typed text immediately when its state is outside the sheet', async () => {
  const committedValues = [];
  function NoteSheet() {
    const [note, setNote] = useState('');
    const inputRef = useRef(null);
    useLayoutEffect(() => {
      if (note) committedValues.push(inputRef.current.props.value);
    }, [note]);
    return (
      <Sheet open title="Open game" onClose={jest.fn()}>
        <TextField ref={inputRef} label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    );
  }
  render(<NoteSheet />, { wrapper: SheetHost });

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Doubles');

  expect(committedValues).toEqual(['Doubles']);
});

it('reverts text that its owner rejects', () => {
  render(<TextField label="Code" value="12" onChangeText={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '12a');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
});
