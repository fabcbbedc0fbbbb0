/** The spec's fake PushGateway. It records registrations and sends in memory. */
export const createFakePush = ({ onSend } = {}) => {
  const tokens = new Set();
  const sends = [];
  return {
    tokens,
    sends,
    register: (token) => {
      tokens.add(token);
    },
    /** `text` is the `{title, body}` that a phone would show. */
    send: (recipientId, event, payload, text) => {
      sends.push({ recipientId, event, payload, ...text });
      onSend?.(sends.at(-1));
    },
  };
};
