export const multiplatformGames = `
*Grand Theft Auto V | ps3 x360 2013, ps4 xone 2014, ps5 xsx 2022 | Three criminals plan heists in and around Los Santos.
Grand Theft Auto IV | ps3 x360 2008 | Niko Bellic chases the American dream in Liberty City.
*Red Dead Redemption 2 | ps4 xone 2018 | Arthur Morgan rides with a failing outlaw gang in 1899.
Red Dead Redemption | ps3 x360 2010, ps4 switch 2023 | John Marston hunts his former gang as the West is tamed.
*Elden Ring | ps4 ps5 xone xsx 2022 | Explore the open Lands Between and challenge their demigods.
Dark Souls | ps3 x360 2011 | A punishing journey through the interlocking kingdom of Lordran.
Dark Souls III | ps4 xone 2016 | Return the Lords of Cinder to their thrones as the fire fades.
Sekiro: Shadows Die Twice | ps4 xone 2019 | A one-armed shinobi wins duels by breaking his enemy's posture.
Armored Core VI: Fires of Rubicon | ps4 ps5 xone xsx 2023 | Assemble a mech and fly it on mercenary missions.
Lies of P | ps4 ps5 xone xsx 2023 | Pinocchio fights rogue puppets in a Belle Époque city.
Black Myth: Wukong | ps5 2024 | A monkey warrior battles creatures from Journey to the West.
*The Witcher 3: Wild Hunt | ps4 xone 2015, switch 2019, ps5 xsx 2022 | The monster hunter Geralt searches a war-torn land for Ciri.
*Cyberpunk 2077 | ps4 xone 2020, ps5 xsx 2022, switch2 2025 | A mercenary in Night City shares a head with a dead rock star.
*Baldur's Gate 3 | ps5 xsx 2023 | A Dungeons & Dragons campaign with turn-based battles and far-reaching choices.
*Hogwarts Legacy | ps4 ps5 xone xsx switch 2023, switch2 2025 | Study magic at Hogwarts a century before Harry Potter.
Clair Obscur: Expedition 33 | ps5 xsx 2025 | Turn-based battles with real-time parries on a march against the Paintress.
Kingdom Come: Deliverance II | ps5 xsx 2025 | A blacksmith's son is caught up in Bohemia's civil war.
*Minecraft | x360 2012, ps3 2013, ps4 xone vita 2014, wiiu 2015, switch 2017, ps5 2024 | Mine, craft and build anything in a world of blocks.
The Elder Scrolls V: Skyrim | ps3 x360 2011, ps4 xone 2016, switch 2017 | The Dragonborn roams a northern province as dragons return.
The Elder Scrolls IV: Oblivion | x360 2006, ps3 2007 | Close the gates of Oblivion and find the emperor's heir.
Fallout 3 | ps3 x360 2008 | Leave Vault 101 for the ruins of Washington.
Fallout: New Vegas | ps3 x360 2010 | A courier decides who will rule the Mojave.
Fallout 4 | ps4 xone 2015 | Search for your son and build settlements around a ruined Boston.
*EA Sports FC 26 | ps4 ps5 xone xsx switch switch2 2025 | Club football with the squads of the 2025/26 season. | FIFA 26; EA FC 26
*EA Sports FC 25 | ps4 ps5 xone xsx switch 2024 | Club football for 2024/25, with five-a-side Rush. | FIFA 25; EA FC 25
EA Sports FC 24 | ps4 ps5 xone xsx switch 2023 | The football series' first season under its new name. | FIFA 24; EA FC 24
*FIFA 23 | ps4 ps5 xone xsx switch 2022 | The last EA football game called FIFA, with women's clubs.
FIFA 22 | ps4 ps5 xone xsx switch 2021 | Licensed football with the squads of 2021/22.
FIFA 21 | ps4 ps5 xone xsx switch 2020 | Licensed football with the squads of 2020/21.
FIFA 19 | ps3 ps4 x360 xone switch 2018 | Licensed football that adds the Champions League.
NBA 2K24 | ps4 ps5 xone xsx switch 2023 | A basketball simulation that revisits Kobe Bryant's career.
F1 23 | ps4 ps5 xone xsx 2023 | The cars and circuits of the 2023 Formula One season.
Rocket League | ps4 2015, xone 2016, switch 2017 | Football played with rocket-powered cars.
Tony Hawk's Pro Skater 1 + 2 | ps4 xone 2020, ps5 xsx switch 2021 | The first two skateboarding games, rebuilt.
Need for Speed Heat | ps4 xone 2019 | Race legally by day and against the police by night.
*Call of Duty: Black Ops 6 | ps4 ps5 xone xsx 2024 | A spy thriller of the early 1990s, with multiplayer and Zombies.
Call of Duty: Modern Warfare II | ps4 ps5 xone xsx 2022 | Task Force 141 tracks stolen missiles.
Call of Duty: Modern Warfare | ps4 xone 2019 | A grittier restart of Captain Price's story.
Call of Duty: Black Ops III | ps3 ps4 x360 xone 2015 | Augmented soldiers run along walls in a future war.
Call of Duty: Black Ops II | ps3 x360 wiiu 2012 | A branching campaign spans the 1980s and 2025.
Call of Duty: Modern Warfare 2 | ps3 x360 2009 | A blockbuster campaign, Special Ops and killstreaks.
Call of Duty 4: Modern Warfare | ps3 x360 2007 | The shooter that took the series to the present day.
Battlefield 1 | ps4 xone 2016 | Sixty-four players fight the battles of the First World War.
Battlefield 4 | ps3 ps4 x360 xone 2013 | Large modern battles on maps that collapse and flood.
Doom | ps4 xone 2016, switch 2017 | A fast demon shooter on Mars that rewards attack.
Doom Eternal | ps4 xone switch 2020 | The Slayer dashes and saws through Hell's invasion of Earth.
Titanfall 2 | ps4 xone 2016 | A wall-running pilot bonds with a giant robot.
Borderlands 2 | ps3 x360 2012, vita 2014 | Four players shoot and loot their way to Handsome Jack.
BioShock | x360 2007, ps3 2008 | Survive a fallen utopia at the bottom of the Atlantic.
Portal 2 | ps3 x360 2011 | Solve test chambers with linked portals, alone or in a pair.
Far Cry 3 | ps3 x360 2012 | A tourist turns fighter on islands ruled by pirates.
Far Cry 5 | ps4 xone 2018 | Free a county in Montana from a doomsday cult.
Far Cry 6 | ps4 ps5 xone xsx 2021 | Join the guerrillas against a Caribbean dictator.
*Assassin's Creed Shadows | ps5 xsx switch2 2025 | A shinobi and a samurai share a cause in feudal Japan.
*Assassin's Creed Valhalla | ps4 ps5 xone xsx 2020 | Lead a Viking clan to a new home in England.
Assassin's Creed Mirage | ps4 ps5 xone xsx 2023 | A compact stealth adventure in ninth-century Baghdad.
Assassin's Creed Odyssey | ps4 xone 2018 | A mercenary sails Greece during the Peloponnesian War.
Assassin's Creed Origins | ps4 xone 2017 | Bayek founds the brotherhood in Cleopatra's Egypt.
Assassin's Creed IV: Black Flag | ps3 ps4 x360 xone wiiu 2013 | Captain a pirate ship in the Caribbean.
Assassin's Creed II | ps3 x360 2009 | Ezio avenges his family in Renaissance Italy.
Assassin's Creed | ps3 x360 2007 | Altaïr hunts nine targets during the Third Crusade.
Tomb Raider | ps3 x360 2013 | A young Lara Croft learns to survive on a cursed island.
Rise of the Tomb Raider | x360 xone 2015, ps4 2016 | Lara seeks a lost city in Siberia.
Shadow of the Tomb Raider | ps4 xone 2018 | Lara tries to halt a Maya apocalypse in the jungle.
Batman: Arkham Asylum | ps3 x360 2009 | Batman is locked in with the Joker for one night.
Batman: Arkham City | ps3 x360 2011, wiiu 2012 | Batman glides over a district turned into a prison.
Batman: Arkham Knight | ps4 xone 2015 | The Batmobile joins the fight for an evacuated Gotham.
Star Wars Jedi: Fallen Order | ps4 xone 2019, ps5 xsx 2021 | A fugitive Padawan relearns the Force.
Star Wars Jedi: Survivor | ps5 xsx 2023, ps4 xone 2024 | Cal Kestis looks for a refuge from the Empire.
Lego Star Wars: The Skywalker Saga | ps4 ps5 xone xsx switch 2022 | All nine films retold in bricks for two players. | Lego Star Wars: Die Skywalker Saga
Lego Marvel Super Heroes | ps3 ps4 x360 xone wiiu 2013, switch 2021 | More than a hundred Marvel characters roam a brick New York.
*Resident Evil 4 | ps4 ps5 xsx 2023 | A remake of Leon's rescue mission in rural Spain. | Resident Evil 4 Remake
Resident Evil 4 | gamecube ps2 2005, wii 2007 | Over-the-shoulder horror in a village ruled by a cult.
Resident Evil 2 | ps4 xone 2019 | The Raccoon City police station, remade with a modern camera. | Resident Evil 2 Remake
Resident Evil 7: Biohazard | ps4 xone 2017 | First-person horror in a Louisiana family's house.
Resident Evil Village | ps4 ps5 xone xsx 2021 | Ethan searches for his daughter among werewolves and vampires. | Resident Evil 8
Silent Hill 2 | ps5 2024 | A remake of James Sunderland's walk into the fog. | Silent Hill 2 Remake
Dead Space | ps3 x360 2008 | An engineer dismembers monsters aboard a mining ship.
Alan Wake II | ps5 xsx 2023 | A writer and an FBI agent are caught in one horror story.
*Final Fantasy VII Rebirth | ps5 2024 | Cloud's party leaves Midgar for a wide-open world.
Final Fantasy VII Remake | ps4 2020 | The Midgar chapters retold with real-time combat.
Final Fantasy XVI | ps5 2023 | Clive Rosfield's revenge, fought between colossal Eikons.
Final Fantasy XV | ps4 xone 2016 | A prince and three friends take a road trip to reclaim his throne.
Final Fantasy XIII | ps3 2009, x360 2010 | Six fugitives defy their fate with shifting battle roles.
Final Fantasy X/X-2 HD Remaster | ps3 vita 2013, ps4 2015, switch xone 2019 | Both of Yuna's journeys through Spira in high definition.
Kingdom Hearts III | ps4 xone 2019 | Sora visits Disney and Pixar worlds before facing Xehanort.
Dragon Quest XI: Echoes of an Elusive Age | ps4 2017 | A traditional turn-based quest for a hero branded a villain.
Persona 5 Royal | ps4 2019, ps5 xone xsx switch 2022 | Tokyo students steal the hearts of corrupt adults after school.
Metaphor: ReFantazio | ps4 ps5 xsx 2024 | Campaign for a fantasy throne against the calendar.
Nier: Automata | ps4 2017, xone 2018, switch 2022 | Androids fight machines in a story with many endings.
Yakuza 0 | ps4 2015, xone 2020 | Brawls, karaoke and crime drama in the Japan of 1988.
Monster Hunter: World | ps4 xone 2018 | Track huge monsters and make armour from them, alone or in fours.
Monster Hunter Rise | switch 2021 | Hunts gain grappling insects and dogs to ride.
Monster Hunter Wilds | ps5 xsx 2025 | Hunt among herds in lands with violent weather.
Metal Gear Solid V: The Phantom Pain | ps3 ps4 x360 xone 2015 | Open-world stealth in Afghanistan and Africa.
Devil May Cry 5 | ps4 xone 2019 | Three demon hunters are graded on style.
Mass Effect 2 | x360 2010, ps3 2011 | Commander Shepard recruits a crew for a suicide mission.
Mass Effect Legendary Edition | ps4 xone 2021 | Shepard's trilogy, remastered with nearly all its add-ons.
Diablo IV | ps4 ps5 xone xsx 2023 | Hunt Lilith and better loot in a shared online world.
Street Fighter 6 | ps4 ps5 xsx 2023, switch2 2025 | One-on-one fighting with simple controls on offer and a story world.
Tekken 8 | ps5 xsx 2024 | Aggressive 3D fighting as Jin confronts Kazuya.
Mortal Kombat 11 | ps4 xone switch 2019, ps5 xsx 2020 | Gory duels between fighters and their past selves.
Dragon Ball FighterZ | ps4 xone switch 2018 | Three-on-three fights that look like the anime.
*It Takes Two | ps4 ps5 xone xsx 2021, switch 2022 | A couple turned into dolls must cooperate; always for two players.
Split Fiction | ps5 xsx switch2 2025 | Two writers escape their own stories in split screen.
Overcooked! 2 | ps4 xone switch 2018 | Up to four cooks run kitchens that will not keep still.
Stardew Valley | ps4 xone 2016, switch 2017 | Restore a farm and get to know the town.
Hollow Knight | ps4 xone switch 2018 | Map a fallen kingdom of insects, nail in hand.
Hades | switch 2020, ps4 ps5 xone xsx 2021 | The prince of the underworld tries again and again to leave home.
Cuphead | xone 2017, switch 2019, ps4 2020 | Hard boss fights drawn like a cartoon of the 1930s.
Crash Bandicoot N. Sane Trilogy | ps4 2017, xone switch 2018 | The first three Crash games, rebuilt.
Spyro Reignited Trilogy | ps4 xone 2018, switch 2019 | The first three Spyro games, rebuilt.
Rayman Legends | ps3 x360 wiiu vita 2013, ps4 xone 2014 | Painted platform levels, some of them set to music.
Sonic Mania | ps4 xone switch 2017 | New and remixed zones in the style of the Mega Drive.
Sonic Frontiers | ps4 ps5 xone xsx switch 2022 | Sonic runs free across large open islands.
Just Dance 2022 | ps4 ps5 xone xsx switch 2021 | Copy the dancer on screen through forty songs.
Farming Simulator 22 | ps4 ps5 xone xsx 2021 | Run a farm through the seasons with licensed machinery. | Landwirtschafts-Simulator 22
The Sims 4 | ps4 xone 2017 | Create people, build their homes and steer their lives. | Die Sims 4
`;
