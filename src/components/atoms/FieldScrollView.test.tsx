import { fireEvent, render, screen } from '@testing-library/react-native';
import { spacing } from '@tercet/tokens/layout';
import { ScrollView, TextInput, type MeasureLayoutOnSuccessCallback } from 'react-native';
import { FieldScrollView } from './FieldScrollView';

const FIELD_TOP = 300;
const FIELD_HEIGHT = 44;

function renderFocusedField() {
  render(
    <FieldScrollView contentStyle={null}>
      <TextInput aria-label="Option 5" />
    </FieldScrollView>,
  );
  const target = {
    measureLayout: (_ancestor: unknown, onMeasured: MeasureLayoutOnSuccessCallback) =>
      onMeasured(0, FIELD_TOP, 200, FIELD_HEIGHT),
  };
  fireEvent(screen.getByLabelText('Option 5'), 'focus', { target });
  return jest.mocked(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).mockClear();
}

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

it('scrolls to the focused field when the viewport shrinks over it', () => {
  const scrollTo = renderFocusedField();

  resizeViewport(200);

  const expectedOffset = FIELD_TOP + FIELD_HEIGHT + spacing.sm - 200;
  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: false });
});

it('does not scroll while the focused field is still in view', () => {
  const scrollTo = renderFocusedField();

  resizeViewport(400);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to a field that lost the focus', () => {
  const scrollTo = renderFocusedField();
  fireEvent(screen.getByLabelText('Option 5'), 'blur');

  resizeViewport(200);

  expect(scrollTo).not.toHaveBeenCalled();
});
