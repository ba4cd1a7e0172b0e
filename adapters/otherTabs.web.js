const channel = new BroadcastChannel("fornovia");

export const otherTabs = {
  tell: (name, news) => channel.postMessage({ name, news }),
  on(name, listener) {
    const hear = ({ data }) => data.name === name && listener(data.news);
    channel.addEventListener("message", hear);
    return () => channel.removeEventListener("message", hear);
  },
};
