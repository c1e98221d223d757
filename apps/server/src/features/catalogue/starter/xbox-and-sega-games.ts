export const xboxAndSegaGames = `
*Halo Infinite | xsx xone 2021 | Master Chief grapples across a broken ring held by the Banished.
*Forza Horizon 5 | xsx xone 2021 | An open-world driving festival in Mexico.
Forza Horizon 4 | xone 2018 | Open-world racing through Britain's four seasons.
Forza Motorsport | xsx 2023 | Circuit racing in which cars level up as you drive them.
Starfield | xsx 2023 | Build a ship and explore a thousand planets in a role-playing game.
Microsoft Flight Simulator | xsx 2021 | Fly light aircraft and airliners over the whole Earth.
Indiana Jones and the Great Circle | xsx 2024, ps5 2025 | A first-person adventure with whip, fists and disguises. | Indiana Jones und der Große Kreis
Gears 5 | xone 2019 | Kait Diaz traces her link to the Locust in a cover shooter.
Halo: The Master Chief Collection | xone 2014 | The Chief's campaigns and their multiplayer in one package.
Halo 5: Guardians | xone 2015 | One Spartan team is sent to bring in another.
Sea of Thieves | xone 2018 | Crew a pirate ship with friends on a shared online sea.
Sunset Overdrive | xone 2014 | Grind and bounce over a city of soft-drink mutants.
*Halo 3 | x360 2007 | The Covenant war ends, with four-player co-op and the Forge editor.
Halo: Reach | x360 2010 | Noble Team makes a last stand on a doomed planet.
Gears of War | x360 2006 | Delta Squad fights the Locust from cover, chainsaws ready.
Gears of War 3 | x360 2011 | The first trilogy closes with a campaign for four.
Fable II | x360 2008 | A hero and a dog grow good or evil in Albion.
Forza Horizon | x360 2012 | The first open-road festival, set in Colorado.
Alan Wake | x360 2010 | A writer fights darkness with a torch as his own story comes true.
Left 4 Dead 2 | x360 2009 | Four survivors fight through the infected American South.
Halo: Combat Evolved | xbox 2001 | Master Chief crash-lands on a ring-shaped world.
Halo 2 | xbox 2004 | The war reaches Earth and is seen from both sides.
Fable | xbox 2004 | Every deed changes how a young hero looks and is treated.
Star Wars: Knights of the Old Republic | xbox 2003 | Choose the light or the dark side, millennia before the films.
Ninja Gaiden | xbox 2004 | Ryu Hayabusa's fast and exacting sword fights.
Jet Set Radio Future | xbox 2002 | Skate and spray graffiti across a cel-shaded Tokyo.
Sonic Adventure | dreamcast 1998 | Six characters tell Sonic's first big 3D story.
Sonic Adventure 2 | dreamcast 2001 | Hero and dark campaigns introduce Shadow.
Shenmue | dreamcast 1999 | Ryo seeks his father's killer in a town that keeps its own hours.
Shenmue II | dreamcast 2001, xbox 2002 | Ryo's search continues in Hong Kong.
Soulcalibur | dreamcast 1999 | Weapon duels with free eight-way movement.
Crazy Taxi | dreamcast 2000, ps2 gamecube 2001 | Deliver passengers against the clock by any route.
Jet Set Radio | dreamcast 2000 | Skaters tag the city while the police give chase.
Skies of Arcadia | dreamcast 2000 | Air pirates chart a world of floating islands.
Nights into Dreams | saturn 1996 | Fly loops through the dreams of two children.
Sega Rally Championship | saturn 1995 | Arcade rallying on surfaces that change the grip.
Virtua Fighter 2 | saturn 1995 | Technical 3D martial arts with three buttons.
Panzer Dragoon Saga | saturn 1998 | A four-disc role-playing game on the back of a changing dragon.
Sonic the Hedgehog | megadrive 1991 | A blue hedgehog races through loops to stop Dr. Robotnik.
Sonic the Hedgehog 2 | megadrive 1992 | Sonic gains the spin dash and a friend called Tails.
Sonic & Knuckles | megadrive 1994 | A cartridge with a slot on top that joins it to earlier Sonic games.
Streets of Rage 2 | megadrive 1992 | Two players punch through a city to a club soundtrack.
Golden Axe | megadrive 1989 | Three warriors hack their way to Death Adder.
Gunstar Heroes | megadrive 1993 | A frantic run-and-gun with weapons that combine.
Ecco the Dolphin | megadrive 1992 | A dolphin searches the oceans for his vanished pod.
Phantasy Star IV | megadrive 1993 | A science-fiction role-playing game told in comic panels.
`;
