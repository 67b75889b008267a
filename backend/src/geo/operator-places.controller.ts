import { Body, Controller, Patch, Post } from '@nestjs/common';
import {
  placeInputSchema,
  placeSchema,
  updatePlaceInputSchema,
  type Place,
  type PlaceInput,
  type UpdatePlaceInput,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns } from '../common/route-decorators.ts';
import { PlacesService } from './places.service.ts';

@Controller('operator/places')
@AllowRoles('operator')
export class OperatorPlacesController {
  constructor(private readonly places: PlacesService) {}

  @Post()
  @Returns(placeSchema, 201)
  createPlace(@Body({ schema: placeInputSchema }) input: PlaceInput): Promise<Place> {
    return this.places.createPlace(input);
  }

  @Patch(':id')
  @Returns(placeSchema)
  updatePlace(
    @IdParam() id: string,
    @Body({ schema: updatePlaceInputSchema }) input: UpdatePlaceInput,
  ): Promise<Place> {
    return this.places.updatePlace(id, input);
  }
}
