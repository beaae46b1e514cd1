import { useSelected } from '../contexts/LegroomContext';

/** Why the Friends server is out of reach, as a key of `words.refusal`; otherwise null. */
export const useFriendsProblem = () =>
  useSelected(({ friendsLink }) => (friendsLink.connected ? friendsLink.problem : 'offline'));
