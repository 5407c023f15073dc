import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { expectClipboard, launchApp } from '../support/phoneApp';

const FAVORITE = { title: 'Greeting', body: 'Hello', isFavorite: true };

function getPublishedSnapshot(phone) {
  return JSON.parse(phone.services.widget.publishSnapshot.mock.lastCall[0]);
}

function enterForeground() {
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener('active');
  }
}

beforeEach(() => AppState.addEventListener.mockClear());

it("copies a prompt through the published snapshot's link", async () => {
  const phone = await launchApp([FAVORITE]);
  const { favorites } = await waitFor(() => getPublishedSnapshot(phone));

  act(() => phone.openLink(favorites[0].copyLink));

  await expectClipboard(phone, FAVORITE.body);
});

it('adds a prompt copied in the widget to Recent on entering the foreground', async () => {
  const phone = await launchApp([FAVORITE]);
  const [promptId] = phone.promptIds;
  phone.services.widget.takeCopyEvents.mockResolvedValueOnce([
    { promptId, copiedAt: Date.now() },
  ]);

  act(enterForeground);

  await waitFor(() =>
    expect(getPublishedSnapshot(phone).recent).toMatchObject([
      { id: promptId },
    ]),
  );
});
