// The icon and color that go with each kind of thing.

export const STATUS_TONES = {
  draft: "muted",
  pending: "crust",
  not_sent: "tomato",
  submitted: "sky",
  revised: "sky",
  new: "tomato",
  reviewing: "sky",
  proposal_sent: "crust",
  proposed: "crust",
  accepted: "basil",
  confirmed: "basil",
  booked: "basil",
  completed: "muted",
  declined: "muted",
  cancelled: "tomato",
  withdrawn: "muted",
  closed: "muted",
  gone: "tomato",
  ended: "muted",
};

export const EVENT_ICONS = {
  wedding: "ring",
  rehearsal: "glass-flute",
  corporate: "briefcase-outline",
  film: "movie-open-outline",
  private: "party-popper",
  other: "calendar-star",
};

export const SETUP_ICONS = { electric: "power-plug-outline", gas: "fire", truck: "truck-outline" };

export const PARTNER_LOOKS = {
  venue: { icon: "home-variant-outline", tone: "tomato" },
  planner: { icon: "clipboard-check-outline", tone: "sky" },
  florist: { icon: "flower-tulip-outline", tone: "basil" },
  photographer: { icon: "camera-outline", tone: "crust" },
  other: { icon: "star-four-points-outline", tone: "muted" },
};

export const SHARED_LOOKS = {
  dietary: { icon: "leaf", tone: "basil" },
  food: { icon: "pizza", tone: "tomato" },
  interest: { icon: "heart-outline", tone: "sky" },
  date: { icon: "cake-variant-outline", tone: "crust" },
};
