// All of these businesses are invented.

const [ELECTRIC, OUTDOOR, ANY] = [["electric"], ["electric", "gas"], ["electric", "gas", "truck"]];

// Name, street, city, ZIP, capacity, indoor, setups and description.
// prettier-ignore
const VENUES = [
  ["Magnolia Kiln House", "410 Kiln Yard Way", "Atlanta", "30318", 220, true, ELECTRIC, "A brick pottery works on the Westside, with iron windows and a skylit hall."],
  ["Juniper Roof Garden", "88 Lantern Row", "Atlanta", "30308", 120, false, OUTDOOR, "Nine floors up, with herb beds, string lights and the Midtown skyline. Served by a freight lift."],
  ["Backlot Nine", "9 Clapper Road", "Atlanta", "30310", 600, false, ANY, "A working studio lot that hosts wrap parties and premieres. The truck drives straight in."],
  ["Foxglove Meadow Farm", "2750 Foxglove Lane", "Alpharetta", "30004", 300, false, ANY, "Forty acres of pasture, a white barn and a pecan grove for the ceremony."],
  ["The Millrace Terrace", "16 Millrace Bend", "Roswell", "30075", 160, false, OUTDOOR, "Stone terraces above the creek, shaded all afternoon."],
  ["Larkspur Carriage Hall", "305 Larkspur Street", "Marietta", "30060", 90, true, ELECTRIC, "A small, warm hall near the square, right for rehearsal dinners."],
  ["The Glass Fig", "72 Orchard Court", "Decatur", "30030", 70, true, ELECTRIC, "A restored greenhouse with one long table under the vines."],
  ["Oconee Bend Pavilion", "1400 Shoal Road", "Athens", "30605", 250, false, ANY, "An open timber pavilion on the river, with room to dance."],
  ["Tre Colline Vineyard", "590 Trellis Ridge", "Dahlonega", "30533", 200, false, ANY, "Rows of vines, a gravel courtyard and sunset over the mountains."],
  ["Heron Moss Courtyard", "21 Tabby Lane", "Savannah", "31401", 140, false, OUTDOOR, "A walled garden under live oaks in the historic district."],
  ["Hemlock Hollow Lodge", "830 Hollow Trail", "Blue Ridge", "30513", 110, false, ANY, "A lakeside lodge with cabins for the whole weekend."],
  ["Cherry Yard Depot", "150 Signal Street", "Macon", "31201", 350, true, ELECTRIC, "A freight depot turned ballroom, with its original heart-pine floor."],
];

// Kind, name, city and description.
// prettier-ignore
const COLLABORATORS = [
  ["planner", "Wren & Willow Events", "Atlanta", "Full planning and month-of coordination for relaxed weddings."],
  ["planner", "Saltmarsh Gatherings", "Savannah", "Destination weekends on the coast, from welcome drinks to brunch."],
  ["florist", "Fiore Selvatico", "Decatur", "Loose, seasonal arrangements from Georgia growers."],
  ["florist", "Dogwood & Dahlia", "Athens", "Arches, garlands and olive-branch table runners."],
  ["photographer", "Amber Hour Studio", "Atlanta", "Documentary wedding photography, on film and digital."],
  ["photographer", "Ridgelight Pictures", "Dahlonega", "Photo and video for mountain weddings and elopements."],
  ["other", "The Spritz Wagon", "Roswell", "A licensed mobile bar for spritzes, Negronis and zero-proof drinks."],
  ["other", "Trio Lucciola", "Marietta", "Mandolin, accordion and guitar, from the aisle to the last slice."],
];

const partner = (fields) => ({
  id: fields.name.toLowerCase().replace(/\W+/g, "-"),
  capacity: null,
  setupsAllowed: [],
  address: null,
  indoor: null,
  active: true,
  ...fields,
});

export const PARTNERS = [
  ...VENUES.map(([name, street, city, zip, capacity, indoor, setupsAllowed, description]) =>
    partner({
      kind: "venue",
      name,
      city,
      description,
      capacity,
      indoor,
      setupsAllowed,
      address: { street, city, state: "GA", zip },
    }),
  ),
  ...COLLABORATORS.map(([kind, name, city, description]) =>
    partner({ kind, name, city, description }),
  ),
];
