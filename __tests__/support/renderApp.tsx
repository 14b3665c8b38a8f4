import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { startSession } from '../../src/contexts/session';
import { Root } from '../../src/navigation/Root';
import type { Books, BooksOptions } from '../../src/services/books/books';
import { setUpBooks } from '../../src/services/books/company';
import type { FirstRunInput } from '../../src/types/company';
import { fakeDevice } from './fakeDevice';
import { emptyBooks, TEST_COMPANY, TEST_NOW } from './testBooks';

type Name = string | RegExp;

/** The tab navigator sets its own state shortly after each change of tab. */
const TAB_TIMER_MS = 40;

interface AppOptions {
  /** Changes to the test company, or null to start at first run. */
  company?: Partial<FirstRunInput> | null;
  /** Fills the books before the app opens. */
  seed?: (books: Books) => Promise<unknown>;
  device?: Parameters<typeof fakeDevice>[0];
  now?: Date;
  /** The window's width: 390 by default. */
  width?: number;
  restartedForFullDisk?: boolean;
}

/** Lets the database, the queries and the drawing that they cause come to rest. */
export async function settle(firstWait = 0) {
  await act(() => new Promise((resolve) => setTimeout(resolve, firstWait)));
  for (let round = 0; round < 2; round += 1)
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  // The crash guard would otherwise let a test pass with a broken screen beneath the one in view.
  expect(screen.queryAllByTestId('crashed', { includeHiddenElements: true }).length).toBe(0);
}

/** The whole app on in-memory books with a fake device, on 6 January 2027. The active year is then 2027. */
export async function renderApp(options: AppOptions = {}) {
  const {
    company = {},
    seed,
    device: answers,
    now = TEST_NOW,
    width = 390,
    restartedForFullDisk = false,
  } = options;
  // The whole app runs on real timers and a real database, so updates rightly arrive between the test's own steps.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  let askInApp: BooksOptions['confirmFiledChange'];
  const { books, storage } = await emptyBooks({
    now: () => now,
    confirmFiledChange: async (changes) => (await askInApp?.(changes)) ?? false,
  });
  if (company) await setUpBooks(books, { ...TEST_COMPANY, ...company });
  await seed?.(books);

  const device = fakeDevice(answers);
  const openBooks = async ({ confirmFiledChange }: Pick<BooksOptions, 'confirmFiledChange'>) => {
    askInApp = confirmFiledChange;
    return books;
  };
  const launch = async () => {
    render(<Root starting={startSession({ device, openBooks, restartedForFullDisk })} />);
    await settle();
    await settle(TAB_TIMER_MS);
  };
  await launch();

  /** Closes the app and opens it again on the same books. */
  const relaunch = async () => {
    screen.unmount();
    await launch();
  };
  return { books, storage, device, relaunch };
}

/** The dialog on top, or else the screen. */
export function inView() {
  const dialog = screen.queryAllByTestId('dialog').at(-1);
  return dialog ? within(dialog) : screen;
}

async function pressRole(role: Name, name: Name) {
  // A whole name wins over a row or an option that merely contains it.
  const found = await waitFor(() => {
    const all = inView().getAllByRole(role, { name });
    return (
      all.find((element) => (element.props['aria-label'] ?? element.props.accessibilityLabel) === name) ??
      all[0]!
    );
  });
  fireEvent.press(found);
  await settle(role === 'tab' ? TAB_TIMER_MS : 0);
}

/** Presses a button, a row or a link by its label, or by any one text inside it. */
export const press = (name: Name) => pressRole(/^(button|link)$/, name);

export const openTab = (name: 'Ledger' | 'Payroll' | 'Tax' | 'Reports' | 'Settings') =>
  pressRole('tab', name);

/** Presses a segment of a filter or of a ChoiceField, or an option of an open list. */
export const pick = (option: Name) => pressRole('radio', option);

export const toggle = (label: Name) => pressRole(/^(switch|checkbox)$/, label);

/** Opens a SelectField and picks an option, searching for it if the list is long. */
export async function choose(label: string, option: string) {
  await pressRole('combobox', label);
  const search = inView().queryByRole('searchbox');
  if (search) fireEvent.changeText(search, option);
  await pick(option);
}

/** Types into text, amount, rate and date fields: `fill({ Amount: '₦1,000', Date: '31/12/2026' })`. */
export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await waitFor(() => inView().getByLabelText(label)), text);
  }
  await settle();
}

export async function switchYear(label: string) {
  await press(/^Year: /);
  await pick(label);
}

/** Goes through first run from the welcome screen, filling any other typed fields by their labels. */
export async function completeFirstRun(name = TEST_COMPANY.name, fields: Record<string, string> = {}) {
  await press('Set up my business');
  await fill({ 'Business name': name, ...fields });
  await toggle('I understand that the figures are estimates');
  await press('Start my books');
  await settle(TAB_TIMER_MS);
}
