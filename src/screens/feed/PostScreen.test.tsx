import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { defineListRoute } from '@test/server/socialHandlers';
import { createTestUser } from '@test/server/users';
import { buildComment, buildPost } from '@test/socialBuilders';

const post = buildPost();
const comment = buildComment({ roundId: post.id });
const route = { name: 'Post', params: { roundId: post.id } } as const;

beforeEach(() => {
  mockServer.use(
    defineRoute('get', '/posts/:id', () => post),
    defineListRoute('/posts/:id/comments', [comment]),
  );
});

it('adds one comment when Send is pressed twice', async () => {
  await renderApp({ route });
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), ' Well played ');
  disconnectNetwork();

  fireEvent.press(screen.getByLabelText('Send comment'));
  fireEvent.press(screen.getByLabelText('Send comment'));

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getAllByText('Well played')).toHaveLength(1);
});

it('keeps an oversized comment in the field and names the limit', async () => {
  await renderApp({ route });

  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'a'.repeat(503));

  expect(await screen.findByText("That's 3 characters over the limit of 500.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('a'.repeat(503));
});

it('marks a rejected comment as not sent and keeps its text', async () => {
  mockServer.use(defineRoute('put', '/comments/:id', () => createErrorResponse(403, 'forbidden')));
  await renderApp({ route });
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Well played');

  fireEvent.press(screen.getByLabelText('Send comment'));

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('Well played')).toBeOnTheScreen();
});

it("offers no deletion of another golfer's comment on another golfer's round", async () => {
  await renderApp({ route });

  fireEvent.press(await screen.findByLabelText("Tom Keller's comment: options"));

  expect(await screen.findByText('Report comment')).toBeOnTheScreen();
  expect(screen.queryByText('Delete comment')).toBeNull();
});

it("lets the round's owner delete another golfer's comment", async () => {
  const handleDelete = jest.fn();
  mockServer.use(defineRoute('delete', `/comments/${comment.id}`, handleDelete));
  await renderApp({ user: createTestUser({ id: post.author.id }), route });
  fireEvent.press(await screen.findByLabelText("Tom Keller's comment: options"));

  fireEvent.press(await screen.findByText('Delete comment'));
  fireEvent.press(await screen.findByText('Delete'));

  await waitFor(() => expect(handleDelete).toHaveBeenCalled());
});

it('reports a comment with the chosen reason', async () => {
  const handleReport = jest.fn();
  mockServer.use(defineRoute('put', '/reports/:id', ({ body }) => handleReport(body)));
  await renderApp({ route });
  fireEvent.press(await screen.findByLabelText("Tom Keller's comment: options"));
  fireEvent.press(await screen.findByText('Report comment'));

  fireEvent.press(await screen.findByText('Spam'));
  fireEvent.press(screen.getByText('Send report'));

  await waitFor(() =>
    expect(handleReport).toHaveBeenCalledWith({
      subjectType: 'comment',
      subjectId: comment.id,
      reason: 'spam',
      details: '',
    }),
  );
});
