// A relay entry as expo-notifications hands it to JavaScript, after its NotificationRecords.swift
// and NotificationSerializer.java.

function onIos({ title, message, sound, collapse_id, data }) {
  return {
    identifier: collapse_id,
    trigger: {
      type: "push",
      payload: { aps: { alert: { title, body: message }, sound }, ...data },
    },
    content: { title, body: message, sound: sound ?? null, data: data.body ?? null },
  };
}

// Firebase carries only text.
const asText = (data) =>
  Object.fromEntries(
    Object.entries(data).map(([key, value]) => [
      key,
      typeof value === "string" ? value : JSON.stringify(value),
    ]),
  );

function onAndroid({ title, message, android, data }) {
  return {
    identifier: data.tag,
    trigger: { type: "push", channelId: android.notification.channel_id },
    content: { title, body: message, sound: "default", data: asText(data) },
  };
}

/** The system drew this one, and hands back only the extras of the tap's intent. */
function fromAndroidTray({ notif_id, data }) {
  const identifier = `0:${notif_id}%31bd1c96`;
  const extras = { "google.message_id": identifier, "google.ttl": 86_400, from: "1234567890" };
  return {
    identifier,
    trigger: { type: "push", channelId: null },
    content: { title: null, data: { ...extras, ...asText(data) } },
  };
}

const isIos = process.env.EXPO_OS === "ios";

export const receivedWhileOpen = (entry) => ({
  date: Date.now(),
  request: (isIos ? onIos : onAndroid)(entry),
});

export const tappedInTray = (entry) => ({
  actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
  notification: { date: Date.now(), request: (isIos ? onIos : fromAndroidTray)(entry) },
});
