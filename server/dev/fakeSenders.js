// Each fake appends what it is given to `messages`, and passes a readable form to `printMessage`.

export function createFakeMailSender(printMessage) {
  const messages = [];
  return {
    messages,
    async sendMail(mail) {
      messages.push(mail);
      printMessage(`\n── Mail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
    },
  };
}

export function createFakePushSender(printMessage) {
  const messages = [];
  return {
    messages,
    async sendPushes(pushes) {
      messages.push(...pushes);
      for (const { token, alert } of pushes) {
        const text = alert ? `${alert.title}\n${alert.body}` : '(background)';
        printMessage(`\n── Push to ${token}\n${text}\n`);
      }
      return [];
    },
  };
}

export function createFakeSmsSender(printMessage) {
  const messages = [];
  return {
    messages,
    async sendText(message) {
      messages.push(message);
      printMessage(`\n── Text to ${message.to}\n${message.text}\n`);
    },
  };
}
