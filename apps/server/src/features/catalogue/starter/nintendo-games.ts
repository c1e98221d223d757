export const nintendoGames = `
*Mario Kart World | switch2 2025 | Twenty-four racers drive between courses across one connected world.
*Donkey Kong Bananza | switch2 2025 | Donkey Kong and Pauline smash their way down through the layers of a planet.
*Pokémon Legends: Z-A | switch switch2 2025 | Real-time Pokémon battles fill the streets of Lumiose City. | Pokémon-Legenden: Z-A
Metroid Prime 4: Beyond | switch switch2 2025 | Samus explores an alien world in first person with new psychic abilities.
Kirby Air Riders | switch2 2025 | Kirby and friends race and brawl on machines that accelerate by themselves.
*Mario Kart 8 Deluxe | switch 2017 | Anti-gravity kart racing with all the Wii U content and a reworked battle mode. | MK8
*The Legend of Zelda: Breath of the Wild | switch wiiu 2017, switch2 2025 | Link wakes after a century and roams a ruined Hyrule in any order he likes.
*The Legend of Zelda: Tears of the Kingdom | switch 2023, switch2 2025 | Link builds vehicles and weapons to explore Hyrule's sky, surface and depths.
The Legend of Zelda: Echoes of Wisdom | switch 2024 | Princess Zelda solves puzzles by summoning copies of objects and monsters.
The Legend of Zelda: Link's Awakening | switch 2019 | The island adventure of 1993, remade with the look of a toy diorama.
The Legend of Zelda: Skyward Sword HD | switch 2021 | The first story in the Zelda timeline, with button controls as well as motion.
*Super Mario Odyssey | switch 2017 | Mario throws his cap to take over creatures in a tour of open kingdoms.
*Super Mario Bros. Wonder | switch 2023 | Side-scrolling Mario in which a flower changes the rules of each level.
Super Mario 3D World + Bowser's Fury | switch 2021 | Four-player platforming, paired with a free-roaming adventure on a lake.
Super Mario 3D All-Stars | switch 2020 | Super Mario 64, Sunshine and Galaxy together on one game card.
Super Mario Maker 2 | switch 2019 | Build side-scrolling Mario courses and play those of others.
Super Mario Party | switch 2018 | A board game for four with eighty minigames made for the Joy-Con.
Super Mario Party Jamboree | switch 2024, switch2 2025 | Seven boards and more than a hundred minigames.
Mario Party Superstars | switch 2021 | Boards and minigames from the early Mario Party games, rebuilt.
New Super Mario Bros. U Deluxe | switch 2019 | Classic Mario levels for up to four players, with Luigi's harder set included.
Mario + Rabbids Kingdom Battle | switch 2017 | Turn-based tactics in a Mushroom Kingdom overrun by Rabbids.
*Super Smash Bros. Ultimate | switch 2018 | Every fighter in the history of the series meets in one brawl.
*Animal Crossing: New Horizons | switch 2020 | Turn a deserted island into a village, one real day at a time.
*Pokémon Sword | switch 2019 | Take on the stadium gyms of Galar with giant Dynamax Pokémon. | Pokémon Schwert; Pokémon Épée
Pokémon Shield | switch 2019 | The companion to Sword, with its own Pokémon and two different gyms. | Pokémon Schild; Pokémon Bouclier
*Pokémon Scarlet | switch 2022 | Three stories cross the open world of Paldea, with Pokémon from the past. | Pokémon Karmesin; Pokémon Écarlate
Pokémon Violet | switch 2022 | Three stories cross the open world of Paldea, with Pokémon from the future. | Pokémon Purpur
Pokémon Legends: Arceus | switch 2022 | Stalk and catch wild Pokémon to compile an old region's first Pokédex. | Pokémon-Legenden: Arceus
Pokémon: Let's Go, Pikachu! | switch 2018 | A gentle return to Kanto with throwing controls and a second player.
Luigi's Mansion 3 | switch 2019 | Luigi vacuums up ghosts on every floor of a haunted hotel.
Splatoon 2 | switch 2017 | Teams of four compete to cover the arena in their own ink.
Splatoon 3 | switch 2022 | Ink battles move to the Splatlands, with new weapons and a campaign.
Metroid Dread | switch 2021 | Samus is hunted by robots through a side-scrolling maze.
Metroid Prime Remastered | switch 2023 | The first-person expedition to Tallon IV with new graphics and twin-stick aiming.
Kirby and the Forgotten Land | switch 2022, switch2 2025 | Kirby swallows cars and vending machines in an overgrown 3D world. | Kirby und das vergessene Land
Pikmin 4 | switch 2023 | Command plant creatures and a rescue dog to find stranded explorers.
Fire Emblem: Three Houses | switch 2019 | Teach a class at an officers' academy, then lead it in tactical battles.
Xenoblade Chronicles 2 | switch 2017 | A role-playing journey across titans that swim in a sea of clouds.
Xenoblade Chronicles 3 | switch 2022 | Six soldiers from warring nations rebel against their ten-year lives.
Ring Fit Adventure | switch 2019 | A role-playing game fought with real exercises, using the Ring-Con and leg strap.
Nintendo Switch Sports | switch 2022 | Bowling, tennis, volleyball and more, played with motion controls.
Donkey Kong Country: Tropical Freeze | wiiu 2014, switch 2018 | The Kongs take back their frozen island in demanding platform stages.
Bayonetta 2 | wiiu 2014, switch 2018 | A witch fights angels and demons with guns on her heels.
Mario Kart 8 | wiiu 2014 | Karts drive up walls and across ceilings in the first Mario Kart in high definition.
Super Mario 3D World | wiiu 2013 | Up to four players climb through 3D courses in cat suits.
Splatoon | wiiu 2015 | The first team shooter in which painted ground counts for more than hits.
The Legend of Zelda: The Wind Waker HD | wiiu 2013 | The cel-shaded sea voyage with sharper graphics and a faster sail.
Super Smash Bros. for Wii U | wiiu 2014 | Nintendo's characters brawl with up to eight players at once.
Wii Sports | wii 2006 | Tennis, bowling, golf, baseball and boxing with a swing of the remote.
Wii Sports Resort | wii 2009 | Twelve island sports that need the Wii MotionPlus.
*Mario Kart Wii | wii 2008 | Twelve racers on karts and bikes, steered by tilting the remote.
Super Mario Galaxy | wii 2007 | Mario leaps between tiny planets, each with its own gravity.
Super Mario Galaxy 2 | wii 2010 | More planet hopping, this time with Yoshi.
New Super Mario Bros. Wii | wii 2009 | Side-scrolling Mario for four players on one screen.
Super Smash Bros. Brawl | wii 2008 | The crossover fighter gains a story mode, Sonic and Snake.
The Legend of Zelda: Twilight Princess | wii gamecube 2006 | Link turns into a wolf to free Hyrule from the twilight.
The Legend of Zelda: Skyward Sword | wii 2011 | Sword fights follow the angle of the Wii MotionPlus.
Xenoblade Chronicles | wii 2010 | A role-playing epic set on the bodies of two dead titans.
Donkey Kong Country Returns | wii 2010 | Barrels, mine carts and tough jumps for one or two players.
Super Smash Bros. Melee | gamecube 2001 | The fast Nintendo brawler that is still played at tournaments.
Super Mario Sunshine | gamecube 2002 | Mario cleans up a holiday island with a water cannon on his back.
Mario Kart: Double Dash | gamecube 2003 | Two characters share each kart, one driving and one throwing.
The Legend of Zelda: The Wind Waker | gamecube 2002 | A cartoon Link sails a flooded world in search of his sister.
Metroid Prime | gamecube 2002 | Samus scans and explores Tallon IV from behind her visor.
Luigi's Mansion | gamecube 2001, 3ds 2018 | Luigi searches a haunted house for Mario with a torch and a vacuum cleaner.
Paper Mario: The Thousand-Year Door | gamecube 2004 | A comic role-playing game whose battles are staged before an audience. | Paper Mario: Die Legende vom Äonentor
Pikmin | gamecube 2001 | Captain Olimar has thirty days to repair his ship with an army of sprouts.
F-Zero GX | gamecube 2003 | Thirty hovering machines race at punishing speed.
*Super Mario 64 | n64 1996 | Mario jumps into paintings to collect 120 stars in his first 3D adventure.
*The Legend of Zelda: Ocarina of Time | n64 1998 | Link travels between childhood and adulthood to stop Ganondorf.
The Legend of Zelda: Majora's Mask | n64 2000 | Link relives the same three days before the moon falls; needs the Expansion Pak.
Mario Kart 64 | n64 1996 | Four-player kart racing on sixteen 3D courses.
GoldenEye 007 | n64 1997 | James Bond's missions and a famous four-player split screen.
Banjo-Kazooie | n64 1998 | A bear and a bird gather jigsaw pieces to beat a rhyming witch.
Paper Mario | n64 2000 | A storybook role-playing game with timed attacks and flat heroes.
Donkey Kong 64 | n64 1999 | Five Kongs collect golden bananas; needs the Expansion Pak.
Star Fox 64 | n64 1997 | An on-rails space shooter with branching routes. | Lylat Wars
Perfect Dark | n64 2000 | Agent Joanna Dark uncovers an alien conspiracy in a first-person shooter.
Pokémon Stadium | n64 1999 | The first 151 Pokémon battle in 3D, including teams from Game Boy cartridges.
*Super Mario World | snes 1990 | Mario meets Yoshi on a map full of secret exits.
The Legend of Zelda: A Link to the Past | snes 1991 | Link moves between a light and a dark Hyrule.
Super Metroid | snes 1994 | Samus returns to Zebes, where each new ability opens more of the planet.
Super Mario Kart | snes 1992 | The first Mario Kart, with split-screen races and balloon battles.
Donkey Kong Country | snes 1994 | Donkey and Diddy chase a stolen banana hoard through pre-rendered jungles.
Super Mario World 2: Yoshi's Island | snes 1995 | Yoshi carries Baby Mario through a world drawn in crayon.
Secret of Mana | snes 1993 | An action role-playing game for up to three players.
Chrono Trigger | snes 1995, ds 2008 | Friends travel through time to prevent the end of the world.
Street Fighter II Turbo | snes 1993 | Twelve fighters and adjustable speed in the arcade classic.
Terranigma | snes 1995 | A boy from the underworld revives the continents and their life.
Mega Man X | snes 1993 | A faster Mega Man dashes and climbs walls to fight eight Mavericks.
Super Mario Bros. | nes 1985 | Mario runs through eight worlds to rescue the princess from Bowser.
Super Mario Bros. 3 | nes 1988 | Mario gains a world map, a raccoon tail and the power of flight.
The Legend of Zelda | nes 1986 | Link searches an open Hyrule for the eight pieces of the Triforce.
Metroid | nes 1986 | Samus hunts Mother Brain in the tunnels of Zebes.
Mega Man 2 | nes 1988 | Beat eight robot masters in any order and take their weapons.
Castlevania | nes 1987 | Simon Belmont whips his way through Dracula's castle.
DuckTales | nes 1989, gb 1990 | Scrooge McDuck bounces on his cane in search of treasure.
Mario Kart 7 | 3ds 2011 | Karts glide through the air and drive under water.
Super Mario 3D Land | 3ds 2011 | Compact 3D courses that end at a flagpole.
Animal Crossing: New Leaf | 3ds 2012 | Run a small town as its accidental mayor.
The Legend of Zelda: Ocarina of Time 3D | 3ds 2011 | The Nintendo 64 adventure redrawn, with the Master Quest included.
The Legend of Zelda: A Link Between Worlds | 3ds 2013 | Link becomes a wall painting to slip between Hyrule and Lorule.
Pokémon X | 3ds 2013 | The series goes fully 3D in Kalos and introduces Mega Evolution.
Pokémon Sun | 3ds 2016 | Island trials replace gyms in tropical Alola. | Pokémon Sonne; Pokémon Soleil
Fire Emblem Awakening | 3ds 2012 | Tactical battles in which soldiers grow stronger by fighting side by side.
New Super Mario Bros. | ds 2006 | Mario returns to side-scrolling with mega and mini mushrooms.
Mario Kart DS | ds 2005 | New and retro courses, with a mission mode.
Pokémon HeartGold | ds 2009 | A remake of the Johto journey, sold with the Pokéwalker pedometer. | Pokémon Goldene Edition HeartGold
Pokémon SoulSilver | ds 2009 | A remake of Silver in which your first Pokémon walks behind you. | Pokémon Silberne Edition SoulSilver
Pokémon Platinum | ds 2008 | The expanded Sinnoh adventure, with the Distortion World. | Pokémon Platin-Edition
Pokémon Black | ds 2010 | A journey through Unova among entirely new Pokémon. | Pokémon Schwarze Edition
Professor Layton and the Curious Village | ds 2007 | A gentleman and his apprentice solve a mystery one riddle at a time. | Professor Layton und das geheimnisvolle Dorf
Animal Crossing: Wild World | ds 2005 | Village life in real time, small enough for a pocket.
Pokémon Emerald | gba 2004 | The fullest version of Hoenn, with the Battle Frontier. | Pokémon Smaragd-Edition
Pokémon FireRed | gba 2004 | A remake of the first Kanto journey, with the Sevii Islands. | Pokémon Feuerrote Edition
The Legend of Zelda: The Minish Cap | gba 2004 | A talking hat shrinks Link to the size of an insect.
Metroid Fusion | gba 2002 | Samus is stalked by her own copy aboard a research station.
Golden Sun | gba 2001 | A role-playing game whose magic also solves puzzles.
Advance Wars | gba 2001 | Bright turn-based warfare on land, at sea and in the air.
Pokémon Gold | gbc 1999 | Johto brings a hundred new Pokémon and a day and night cycle. | Pokémon Goldene Edition
Pokémon Crystal | gbc 2000 | The Johto adventure with animated Pokémon and the first playable girl. | Pokémon Kristall-Edition
The Legend of Zelda: Oracle of Seasons | gbc 2001 | Link changes the season to open new paths.
Wario Land 3 | gbc 2000 | Wario cannot die, and uses his injuries to solve puzzles.
Tetris | gb nes 1989 | Fit falling blocks into complete lines before they reach the top.
Pokémon Red | gb 1996 | Catch, train and trade the original Pokémon in Kanto. | Pokémon Rote Edition
Pokémon Blue | gb 1996 | The companion to Red, with the Pokémon that it lacks. | Pokémon Blaue Edition
Pokémon Yellow | gb 1998 | The Kanto journey with Pikachu following behind. | Pokémon Gelbe Edition
Super Mario Land | gb 1989 | Mario rescues Daisy on foot, by submarine and by plane.
Super Mario Land 2: 6 Golden Coins | gb 1992 | Mario wins his castle back from a newcomer called Wario.
The Legend of Zelda: Link's Awakening | gb 1993 | Shipwrecked Link must wake the Wind Fish to leave a strange island.
Kirby's Dream Land | gb 1992 | Kirby inhales enemies and floats through his first short adventure.
`;
