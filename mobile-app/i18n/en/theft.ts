export const theft = {
  theft: {
    title: "Report stolen",
    reported: "Reported stolen",
    activeUntil: "The link for the police works until {{time}}.",
    callPolice: "Call the police first",
    callPoliceDetail: "Vanwarden does not tell them. Don't follow the vehicle yourself.",
    link: "Link for the police",
    shows:
      "Whoever has the link sees the vehicle's name, plate, position and speed, and its trail since the link was made. They see nothing else, and need no account.",
    lasts: "It lasts {{n}} days, and you can end it at any time. Guests are not told.",
    make: "Make a link for the police",
    share: "Share link",
    message: "{{vehicle}} has been stolen. Its position: {{url}}",
    reportedAt: "Reported",
    reportedBy: "By",
    replace: "Replace link",
    replaceQuestion: "Replace the link?",
    replaceDetail:
      "The present link stops working for everyone. The new one lasts {{n}} days, and its trail starts afresh.",
    end: "End link",
    endQuestion: "End the link?",
    endDetail: "It stops working at once, for the police too.",
    ended: "The link has ended",
  },
};
