export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  emitMessage(message) {
    this.onmessage?.({data: JSON.stringify(message)});
  }

  emitClose(code) {
    this.isClosed = true;
    this.onclose?.({code});
  }
}
