import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import '../../i18n';
import { Sheet } from '../Sheet';
import { SheetHost } from '../SheetHost';
import { Text } from '../Text';

jest.useFakeTimers();

const onClose = jest.fn();
const renderSheets = (sheets) => render(sheets, { wrapper: SheetHost });
const queryMountedText = (text) => screen.queryByText(text, { includeHiddenElements: true });
const finishAnimation = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => onClose.mockClear());

it('keeps its last content during the exit animation', async () => {
  renderSheets(<Sheet open title="Padel 4" onClose={onClose} />);

  screen.rerender(<Sheet open={false} title="" onClose={onClose} />);
  expect(queryMountedText('Padel 4')).not.toBeNull();

  await finishAnimation();
  expect(queryMountedText('Padel 4')).toBeNull();
});

it('stays mounted when reopened during the exit animation', async () => {
  const createSheet = (open) => <Sheet open={open} title="Padel 4" onClose={onClose} />;
  renderSheets(createSheet(true));

  screen.rerender(createSheet(false));
  screen.rerender(createSheet(true));
  await finishAnimation();

  expect(screen.getByText('Padel 4')).toBeOnTheScreen();
});

it('hides the screen and the sheets under it from a screen reader', async () => {
  renderSheets(
    <>
      <Text>Grid</Text>
      <Sheet open title="Padel 4" onClose={onClose}>
        <Sheet open title="Friends" onClose={onClose} />
      </Sheet>
    </>,
  );
  await finishAnimation();

  expect(screen.getByText('Friends')).toBeOnTheScreen();
  expect(screen.queryByText('Padel 4')).toBeNull();
  expect(screen.queryByText('Grid')).toBeNull();
});

it('moves screen reader focus to its title', async () => {
  renderSheets(<Sheet open title="Tennis 2" onClose={onClose} />);
  await finishAnimation();

  const [element, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(eventType).toBe('focus');
  expect(element.props.children).toBe('Tennis 2');
});

it('ignores the Close button while locked', () => {
  renderSheets(<Sheet open locked title="Padel 4" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).not.toHaveBeenCalled();
});

describe("Android's back button", () => {
  let addEventListener;
  const pressBackButton = () => addEventListener.mock.lastCall[1]();

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  });
  afterEach(() => jest.restoreAllMocks());

  it('closes only the top sheet', async () => {
    const onCloseTop = jest.fn();
    renderSheets(
      <Sheet open title="Padel 4" onClose={onClose}>
        <Sheet open title="Friends" onClose={onCloseTop} />
      </Sheet>,
    );
    await finishAnimation();

    expect(pressBackButton()).toBe(true);
    expect(onCloseTop).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('is consumed by a locked sheet, which stays open', async () => {
    renderSheets(<Sheet open locked title="Padel 4" onClose={onClose} />);
    await finishAnimation();

    expect(pressBackButton()).toBe(true);
    expect(onClose).not.toHaveBeenCalled();
  });
});
