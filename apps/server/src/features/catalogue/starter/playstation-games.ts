export const playstationGames = `
*Astro Bot | ps5 2024 | A small robot rescues his crew across inventive platform worlds.
*Marvel's Spider-Man 2 | ps5 2023 | Peter Parker and Miles Morales face Kraven and Venom in New York.
*Marvel's Spider-Man | ps4 2018 | An experienced Peter Parker swings through an open Manhattan.
Marvel's Spider-Man: Miles Morales | ps4 ps5 2020 | A new Spider-Man defends Harlem at Christmas.
*God of War Ragnarök | ps4 ps5 2022 | Kratos and Atreus cross the nine realms as the Norse world ends.
*God of War | ps4 2018 | An older Kratos and his son carry ashes to the highest peak of the realms.
Ghost of Yōtei | ps5 2025 | A mercenary hunts six outlaws in the wild north of Japan.
*Ghost of Tsushima | ps4 2020, ps5 2021 | A samurai gives up his code to resist the Mongol invasion.
Death Stranding 2: On the Beach | ps5 2025 | Sam carries cargo across Mexico and Australia to connect their survivors.
Death Stranding | ps4 2019, ps5 2021 | A courier walks across a broken America to join it up again.
Horizon Forbidden West | ps4 ps5 2022 | Aloy follows a blight west, among new tribes and machines.
Horizon Zero Dawn | ps4 2017 | A hunter with a bow learns why machines rule the wilderness.
*The Last of Us Part II | ps4 2020 | Ellie pursues revenge through the ruins of Seattle. | The Last of Us 2; TLOU 2
The Last of Us Part I | ps5 2022 | Joel and Ellie's journey, rebuilt for PlayStation 5.
The Last of Us Remastered | ps4 2014 | The original journey at a higher frame rate, with Left Behind included.
*The Last of Us | ps3 2013 | A smuggler escorts a girl across a country lost to a fungal plague.
Gran Turismo 7 | ps4 ps5 2022 | Collect, tune and race more than four hundred cars.
Ratchet & Clank: Rift Apart | ps5 2021 | Two Lombaxes jump between dimensions with outlandish weapons.
Demon's Souls | ps5 2020 | A remake of the harsh adventure in fog-bound Boletaria.
Returnal | ps5 2021 | An astronaut fights through a planet that changes each time she dies.
Helldivers 2 | ps5 2024 | Squads of four fight bugs and robots online, with friendly fire always on.
Stellar Blade | ps5 2024 | Eve parries and dodges her way across a ruined Earth.
Sackboy: A Big Adventure | ps4 ps5 2020 | A knitted hero's 3D platformer for up to four players.
*Bloodborne | ps4 2015 | A hunter fights beasts through one long night in a gothic city.
Uncharted 4: A Thief's End | ps4 2016 | Nathan Drake and his brother search for a pirate colony.
Uncharted: The Nathan Drake Collection | ps4 2015 | Drake's first three treasure hunts, remastered.
Days Gone | ps4 2019 | A biker survives the hordes of rural Oregon.
Detroit: Become Human | ps4 2018 | The choices of three androids shape a branching story.
Until Dawn | ps4 2015 | Decide which of eight friends survive a night on a mountain.
Uncharted 2: Among Thieves | ps3 2009 | Drake follows Marco Polo's trail to the Himalayas.
Uncharted 3: Drake's Deception | ps3 2011 | Drake and Sully seek a lost city in the Arabian desert.
God of War III | ps3 2010 | Kratos climbs Olympus to kill the gods.
Metal Gear Solid 4: Guns of the Patriots | ps3 2008 | An ageing Snake sneaks through the battlefields of private armies.
LittleBigPlanet | ps3 2008, psp 2009 | A handicraft platformer with a full level editor.
Gran Turismo 5 | ps3 2010 | A driving simulator with about a thousand cars.
Heavy Rain | ps3 2010 | Four people hunt the Origami Killer in an interactive thriller.
Demon's Souls | ps3 2009 | The unforgiving action role-playing game that began a genre.
*Grand Theft Auto: San Andreas | ps2 2004, xbox 2005 | CJ returns to his old gang in a state with three cities.
Grand Theft Auto: Vice City | ps2 2002, xbox 2003 | Tommy Vercetti builds a criminal empire in the neon 1980s.
Grand Theft Auto III | ps2 2001, xbox 2003 | A silent criminal works his way up in an open 3D Liberty City.
*Final Fantasy X | ps2 2001 | Tidus guards the summoner Yuna on her pilgrimage against Sin.
Final Fantasy XII | ps2 2006 | Sky pirates and a princess resist an empire in Ivalice.
Kingdom Hearts | ps2 2002 | Sora, Donald and Goofy defend Disney worlds from the Heartless.
Kingdom Hearts II | ps2 2005 | Sora wakes to face Organization XIII.
Shadow of the Colossus | ps2 2005 | Climb and fell sixteen giants in an empty land.
Ico | ps2 2001 | A horned boy leads a girl by the hand out of a vast castle.
Metal Gear Solid 2: Sons of Liberty | ps2 2001 | A stealth mission on a tanker and an offshore plant where little is what it seems.
Metal Gear Solid 3: Snake Eater | ps2 2004 | Camouflage and survival in a Cold War jungle.
God of War | ps2 2005 | The Spartan Kratos sets out to kill Ares.
God of War II | ps2 2007 | Betrayed by Zeus, Kratos seeks the Sisters of Fate.
Gran Turismo 4 | ps2 2004 | A long racing career with some seven hundred cars.
Silent Hill 2 | ps2 xbox 2001 | A letter from his dead wife draws James into a fog-bound town.
Ratchet & Clank | ps2 2002 | A mechanic and a robot blast their way across the galaxy.
Jak and Daxter: The Precursor Legacy | ps2 2001 | A bright platform adventure in one seamless world.
Ōkami | ps2 2006, wii 2008 | A wolf goddess restores Japan with strokes of an ink brush.
Need for Speed: Underground 2 | ps2 xbox gamecube 2004 | Tune cars and race them at night through an open city.
Need for Speed: Most Wanted | ps2 xbox gamecube x360 2005 | Climb a blacklist of street racers while escaping the police.
Pro Evolution Soccer 6 | ps2 x360 psp 2006 | A much-loved football simulation with the Master League.
Tony Hawk's Pro Skater 3 | ps2 ps1 gamecube 2001, xbox 2002 | The revert links ramp tricks into endless skating combos.
*Final Fantasy VII | ps1 1997 | Cloud joins rebels against a company that is draining the planet.
Final Fantasy VIII | ps1 1999 | Young mercenaries confront a sorceress across time.
Final Fantasy IX | ps1 2000 | A thief and a princess lead a return to storybook fantasy.
Metal Gear Solid | ps1 1998 | Solid Snake infiltrates a nuclear facility in Alaska.
Resident Evil | ps1 1996, saturn 1997 | Police officers are trapped in a mansion full of zombies and locked doors.
Resident Evil 2 | ps1 1998, n64 dreamcast 1999, gamecube 2003 | Leon and Claire escape Raccoon City in two interlocking stories.
Tomb Raider | ps1 saturn 1996 | Lara Croft's first climb through tombs in Peru, Greece and Egypt.
Tomb Raider II | ps1 1997 | Lara races a cult to the Dagger of Xian.
Crash Bandicoot | ps1 1996 | A marsupial spins through crates on three islands.
Crash Team Racing | ps1 1999 | Kart racing with an adventure mode and power slides.
Spyro the Dragon | ps1 1998 | A small dragon glides between worlds to free his elders.
Tekken 3 | ps1 1998 | Fast 3D fighting with a new generation of characters.
Gran Turismo | ps1 1997 | Earn licences, buy used cars and tune them for the track.
Castlevania: Symphony of the Night | ps1 1997, saturn 1998 | Alucard explores his father's castle, and then its mirror image.
Silent Hill | ps1 1999 | Harry searches for his daughter in a town of fog and sirens.
Tony Hawk's Pro Skater 2 | ps1 dreamcast 2000, n64 2001 | Two-minute skate runs, now chained together with manuals.
Rayman | ps1 saturn 1995 | A limbless hero's colourful and very hard platformer.
God of War: Chains of Olympus | psp 2008 | Kratos searches for the missing sun god.
Grand Theft Auto: Liberty City Stories | psp 2005, ps2 2006 | Toni Cipriani serves the Leone family in 1998.
Crisis Core: Final Fantasy VII | psp 2007 | The story of Zack Fair, told in real-time battles.
Monster Hunter Freedom Unite | psp 2008 | Hundreds of hunts for up to four local players.
Persona 4 Golden | vita 2012 | School friends investigate murders through a world inside the television.
Uncharted: Golden Abyss | vita 2011 | A handheld Drake adventure in Central America.
Gravity Rush | vita 2012 | Kat falls in any direction through a floating city.
Tearaway | vita 2013 | Poke your fingers into a world made of paper.
`;
